import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui';
import { useCountdown } from '../../../hooks/common/useServerClock';
import { formatRupees, formatTime } from '../../../utils/format';

export function CancellationTerms({ ride: { freeCancellationUntil, lateCancellationFee } }) {
  const { t } = useTranslation();
  const isFree = useCountdown(freeCancellationUntil) > 0;
  const fee = formatRupees(lateCancellationFee);

  return (
    <Text variant="caption" color="textMuted" align="center">
      {isFree
        ? t('cancellation.passenger.freeUntil', { time: formatTime(freeCancellationUntil), fee })
        : t('cancellation.passenger.feeMayApply', { fee })}
    </Text>
  );
}
