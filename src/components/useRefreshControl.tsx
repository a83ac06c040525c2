import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../api/connection';
import { useTheme } from '../theme';

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.link}
      colors={[colors.primary]}
    />
  );
}
