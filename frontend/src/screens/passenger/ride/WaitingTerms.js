import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useCountdown } from '../../../hooks/common/useServerClock';
import { formatTime } from '../../../utils/format';
import { formatWaitingRate } from '../../../utils/payment/tariffCharges';

export function WaitingTerms({ ride }) {
  const { t } = useTranslation();
  const isFree = useCountdown(ride.freeWaitingUntil) > 0;
  const message = t(isFree ? 'ride.waiting.free' : 'ride.waiting.charged', {
    time: formatTime(ride.freeWaitingUntil),
    rate: formatWaitingRate(ride),
  });
  return <Notice tone={isFree ? 'neutral' : 'accent'} icon="clock" message={message} />;
}
