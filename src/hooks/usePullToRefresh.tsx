import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Returns a `refreshControl` that refetches the queries under `queryKeys`. */
export function usePullToRefresh(queryKeys: QueryKey[]): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.elevated}
    />
  );
}
