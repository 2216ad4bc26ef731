import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconText } from '../IconText';
import { Text } from '../Text';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {label ? <Text variant="captionBold">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert">
          <IconText icon="alert-circle-outline" color="danger">
            {error}
          </IconText>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
