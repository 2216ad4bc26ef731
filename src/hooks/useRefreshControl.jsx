import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { useAction } from './useAction';

/** Returns a pull-to-refresh element that spins only for the user's own pull. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refresh, isRefreshing] = useAction(onRefresh);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
