import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/createStyleHook';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { CrisisBanner } from './CrisisBanner';
import { EmptyState } from './EmptyState';

/** A full-screen failure that needs no navigator, with the crisis lines. */
export function RecoveryScreen({ title, message, actionLabel, onRecover }) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="lifebuoy" title={title} message={message}>
          <Button label={actionLabel} onPress={onRecover} />
        </EmptyState>
        <CrisisBanner />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
