import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StarScore } from '../../../components/ride/StarScore';
import { Avatar } from '../../../components/ui';
import { WrappingRow } from '../../../components/ui/WrappingRow';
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
  // The plate is empty once the driver's account is erased.
  const subtitle = driver.plate
    ? `${rideTypeLabel} · ${preventWrapping(formatPlate(driver.plate))}`
    : rideTypeLabel;
  return (
    <WrappingRow
      leading={<Avatar isVerified name={driver.name} source={photo} />}
      title={driver.name}
      subtitle={subtitle}
      trailing={rating && <StarScore score={rating.stars} caption={ratingCaption} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
