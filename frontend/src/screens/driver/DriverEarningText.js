import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { formatRupees } from '../../utils/format';

/** The estimate after commission. Renders nothing if `ride` has no commission. */
export function DriverEarningText({ ride: { estimatedFare, driverEarning }, style }) {
  const { t } = useTranslation();
  return (
    driverEarning < estimatedFare && (
      <Text variant="label" color="accent" style={style}>
        {t('driver.offer.earning', { amount: formatRupees(driverEarning) })}
      </Text>
    )
  );
}
