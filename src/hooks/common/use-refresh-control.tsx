import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppearance } from '@/providers/appearance-provider';

/** Returns a pull-to-refresh control that refetches every query in use. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const { colors } = useAppearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
