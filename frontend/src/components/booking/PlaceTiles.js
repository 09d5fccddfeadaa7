import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { getSavedPlaceName, PLACE_KIND_ICONS, UNIQUE_PLACE_KINDS } from '../../utils/place';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/**
 * Home and Work. `query` is the result of `useSavedPlaces`. A tile without a saved place calls
 * `onAdd` with its kind.
 */
export function PlaceTiles({ query: { data: savedPlaces, isPending }, onSelect, onAdd }) {
  const { t } = useTranslation();

  if (isPending) {
    return (
      <View style={styles.tiles}>
        {UNIQUE_PLACE_KINDS.map((kind) => (
          <Skeleton key={kind} height={sizes.rideOption} style={styles.skeleton} />
        ))}
      </View>
    );
  }
  if (!savedPlaces) {
    return null;
  }

  function renderTile(kind) {
    const savedPlace = savedPlaces.find((saved) => saved.kind === kind);
    return (
      <Card
        key={kind}
        onPress={() => (savedPlace ? onSelect(savedPlace.place) : onAdd(kind))}
        style={styles.tile}
      >
        <IconCircle name={PLACE_KIND_ICONS[kind]} tone={savedPlace ? 'accent' : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {savedPlace ? getSavedPlaceName(savedPlace) : t(`profile.places.add.${kind}`)}
          </Text>
          {savedPlace && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {savedPlace.place.area || savedPlace.place.label}
            </Text>
          )}
        </View>
      </Card>
    );
  }

  return <View style={styles.tiles}>{UNIQUE_PLACE_KINDS.map(renderTile)}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  skeleton: { flex: 1, borderRadius: radii.control },
  texts: { flex: 1 },
});
