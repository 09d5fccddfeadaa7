import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, fonts, spacing } from '../../theme';
import { formatDistance } from '../../utils/format';
import { getDistinctArea } from '../../utils/place';
import { splitByMatches } from '../../utils/searchHighlight';
import { MapCredit } from '../map/MapCredit';
import { ListRow } from '../ui/controls/ListRow';
import { Divider } from '../ui/Divider';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** `query` is the result of `usePlaceSearch` for `searchText`. */
export function PlaceResults({ searchText, query, onSelect }) {
  const { t } = useTranslation();

  if (searchText.trim() === '') {
    return <Notice icon="search" message={t('booking.search.hint')} />;
  }
  // An error or empty result for a previous query does not apply to `searchText`.
  if (query.isPending || (query.isOutdated && !query.data?.length)) {
    return <SkeletonRows />;
  }
  if (query.isError) {
    return (
      <ErrorState
        isCompact
        title={t('booking.search.errorTitle')}
        message={t('booking.search.errorMessage')}
        onRetry={() => query.refetch()}
      />
    );
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(place) => `${place.label} ${place.lat} ${place.lng}`}
      renderItem={({ item }) => (
        <PlaceRow place={item} searchText={searchText} onPress={() => onSelect(item)} />
      )}
      ListHeaderComponent={<LoadingBar isVisible={query.isOutdated} />}
      stickyHeaderIndices={[0]}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <ListRow
          icon="search"
          title={t('booking.search.noResultsTitle')}
          subtitle={t('booking.search.noResultsMessage')}
        />
      }
      ListFooterComponent={query.data.length > 0 ? <MapCredit style={styles.credit} /> : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

/** Keeps its height while hidden, to prevent a layout shift during a press. */
function LoadingBar({ isVisible }) {
  const { t } = useTranslation();
  return (
    <View style={styles.loadingTrack}>
      {isVisible && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton height={spacing.xs} style={styles.loadingBar} />
        </View>
      )}
    </View>
  );
}

function PlaceRow({ place, searchText, onPress }) {
  const title = splitByMatches(place.label, searchText).map(({ text, isMatch }, index) => (
    <Text key={index} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
  const distance = place.distanceM !== null && (
    <Text variant="bodySmall" color="textSecondary">
      {formatDistance(place.distanceM)}
    </Text>
  );

  return (
    <ListRow
      icon="map-pin"
      title={title}
      subtitle={getDistinctArea(place)}
      trailing={distance}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  credit: { paddingVertical: spacing.md },
  loadingTrack: { height: spacing.xs },
  loadingBar: { backgroundColor: colors.accent },
  match: { fontFamily: fonts.bold },
});
