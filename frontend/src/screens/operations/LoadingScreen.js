import { ErrorState, Screen, SkeletonRows } from '../../components';
import { getErrorMessage } from '../../utils/errorMessage';

/** The loading and error states of a screen whose `query` has no data yet. */
export function LoadingScreen({ title, query, onBack }) {
  return (
    <Screen title={title} onBack={onBack}>
      {query.isError && !query.isFetching ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
