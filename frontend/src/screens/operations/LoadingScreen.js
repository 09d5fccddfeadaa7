import { StyleSheet } from 'react-native';

import { ErrorState, Screen, Skeleton, SkeletonRows } from '../../components/ui';
import { radii, sizes } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';

/** The loading and error states of a screen whose `query` has no data yet. */
export function LoadingScreen({ title, query, onBack }) {
  return (
    <Screen title={title} onBack={onBack}>
      {query.isError && !query.isFetching ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
      ) : (
        <>
          <SkeletonRows rowCount={1} />
          <Skeleton height={sizes.mapPreviewHeight} style={styles.card} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.control } });
