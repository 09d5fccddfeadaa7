import { useState } from 'react';

/**
 * Returns the props of a RefreshControl that spins until the promise of `refetch` resolves.
 * A query's isRefetching is also true during background refetches, which must show no spinner.
 */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
