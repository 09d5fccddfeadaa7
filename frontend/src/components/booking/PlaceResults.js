import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { fonts, spacing } from '../../theme';
import { formatDistance } from '../../utils/format';
import { getDistinctArea } from '../../utils/place';
import { splitByMatches } from '../../utils/searchHighlight';
import { Divider } from '../Divider';
import { ErrorState } from '../ErrorState';
import { ListRow } from '../ListRow';
import { MapCredit } from '../map/MapCredit';
import { Notice } from '../Notice';
import { SkeletonRows } from '../Skeleton';
import { Text } from '../Text';

/** `query` is the result of `usePlaceSearch` for `searchText`. */
export function PlaceResults({ searchText, query, onSelect }) {
  const { t } = useTranslation();

  if (searchText.trim() === '') {
    return <Notice icon="search" message={t('booking.search.hint')} />;
  }
  if (query.isPending) {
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
      keyExtractor={(place) => `${place.label} ${place.area}`}
      renderItem={({ item }) => (
        <PlaceRow place={item} searchText={searchText} onPress={() => onSelect(item)} />
      )}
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
  match: { fontFamily: fonts.bold },
});
