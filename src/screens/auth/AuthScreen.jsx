import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CrisisBanner } from '../../components/CrisisBanner';
import { Headline } from '../../components/Headline';
import { IconTile } from '../../components/IconTile';
import { MeshBackground } from '../../components/MeshBackground';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';
import { useIsShortScreen } from '../../theme/useIsShortScreen';

/** One step of signing in, on a card. `alternative` is the `{ label, onPress }` of a link below it. */
export function AuthScreen({ icon, title, subtitle, alternative, children }) {
  const isShortScreen = useIsShortScreen();

  return (
    <Screen background={<MeshBackground />}>
      <Card style={styles.card}>
        {icon && !isShortScreen && <IconTile icon={icon} />}
        <Headline title={title} subtitle={subtitle} />
        {children}
      </Card>
      {alternative && <Button variant="text" isCompact {...alternative} />}
      <View style={styles.crisis}>
        <CrisisBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20 },
  crisis: { marginTop: 'auto' },
});
