import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh(): void;
}

/** Shows the spinner for refreshes that the user pulled for, not for background ones. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
