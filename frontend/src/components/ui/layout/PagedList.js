import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { ErrorState } from '../ErrorState';
import { SkeletonRows } from '../Skeleton';
import { usePullToRefresh } from './usePullToRefresh';

const LOADING_ROW_COUNT = 5;

/**
 * An endless list with loading, empty and error states. `query` is the result of
 * `useInfiniteQuery` over pages of `{items}`; `renderItem` also receives all loaded `items`.
 * A pull refetches `query` and awaits `onRefresh`, which reloads the data of a list header.
 */
export function PagedList({
  query,
  errorMessage,
  emptyState,
  renderItem,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) {
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.isEnabled && query.refetch(), onRefresh?.()]),
  );
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  function renderEmptyState() {
    if (query.isLoading) {
      return <SkeletonRows rowCount={LOADING_ROW_COUNT} />;
    }
    if (query.isError) {
      return <ErrorState message={errorMessage} onRetry={() => query.refetch()} />;
    }
    return emptyState;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <SkeletonRows rowCount={1} />;
    }
    if (query.isError && items.length > 0) {
      const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
      return <ErrorState isCompact message={errorMessage} onRetry={() => retry()} />;
    }
    return null;
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem({ item, index, items })}
      {...refreshProps}
      onEndReached={loadNextPage}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
