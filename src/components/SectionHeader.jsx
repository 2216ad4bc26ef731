import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

/** A heading with an optional `action` element. `isInCard` removes the space above it. */
export function SectionHeader({ title, action, isInCard }) {
  return (
    <Row wrap justify="space-between" style={!isInCard && styles.betweenCards}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  betweenCards: { marginTop: spacing.xs },
});
