import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getDistinctArea } from '../../utils/place';
import { Card } from '../ui/Card';
import { TextLink } from '../ui/controls/TextLink';
import { StopMarker } from '../ui/StopMarker';
import { Text } from '../ui/Text';

/**
 * The address under the pin; `place` is null while it loads. The card always has two lines,
 * because a change of the sheet's height would move the map under the pin.
 */
export function PinAddress({ field, place, onSearch }) {
  const { t } = useTranslation();
  return (
    <Card isMuted style={styles.card}>
      <StopMarker type={field} />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {place?.label ?? t('booking.findingAddress')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {(place && getDistinctArea(place)) ?? t('booking.pin.pinPosition')}
        </Text>
      </View>
      <TextLink label={t('booking.pin.search')} onPress={onSearch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
