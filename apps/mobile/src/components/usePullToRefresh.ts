import { useState } from 'react';
import { Platform } from 'react-native';
import { useOffline } from '../state/connection';

/** A list's refresh props. The spinner follows the pull alone, not refetches in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): { refreshing: boolean; onRefresh: () => void } | undefined {
  const [pulled, setPulled] = useState(false);
  const offline = useOffline();
  if (!refresh || Platform.OS === 'web') return undefined;
  return {
    refreshing: pulled && !offline,
    onRefresh: () => {
      setPulled(true);
      void refresh().finally(() => setPulled(false));
    },
  };
}
