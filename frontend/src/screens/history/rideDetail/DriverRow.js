import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarScore } from '../../../components/ride/StarScore';
import { Avatar, Text } from '../../../components/ui';
import { useAuthorizedImage } from '../../../hooks/common/useAuthorizedImage';
import { spacing } from '../../../theme';
import { formatPlate, preventWrapping } from '../../../utils/format';

export function DriverRow({ ride: { driver, rideType, rating }, role }) {
  const { t } = useTranslation();
  const photo = useAuthorizedImage(driver.photoUrl);
  const rideTypeLabel = t(`common.rideType.${rideType}`);
  const ratingCaption = t(
    role === 'passenger' ? 'history.detail.youRated' : 'history.detail.rated',
  );
  return (
    <View style={styles.row}>
      <Avatar isVerified name={driver.name} source={photo} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="label">{driver.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {/* The plate is empty once the driver's account is erased. */}
            {driver.plate
              ? `${rideTypeLabel} · ${preventWrapping(formatPlate(driver.plate))}`
              : rideTypeLabel}
          </Text>
        </View>
        {rating && <StarScore score={rating.stars} caption={ratingCaption} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  // The rating wraps below a long name or large text, which would otherwise break mid-word.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
