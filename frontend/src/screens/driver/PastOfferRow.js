import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { PaymentStatusBadge } from '../../components/ride/PaymentStatusBadge';
import { Badge, Divider, ListRow } from '../../components/ui';
import { formatDate, formatRupees, formatTime } from '../../utils/format';

const OUTCOME_ICONS = {
  open: 'bell',
  accepted: 'check',
  declined: 'x',
  expired: 'clock',
  cancelled: 'slash',
};

function getOutcome({ status, rideStatus }) {
  if (status === 'withdrawn' || rideStatus === 'cancelled') {
    return 'cancelled';
  }
  return rideStatus ? 'accepted' : status;
}

/** @param {{offer: import('../../services/api/apiTypes').components['schemas']['PastOfferView']}} props */
export function PastOfferRow({ offer, isFirst }) {
  const { t } = useTranslation();
  const { offeredAt, pickupArea, dropArea, fare, paymentMethod, paymentStatus } = offer;
  const outcome = getOutcome(offer);
  const details = [
    isToday(offeredAt) ? formatTime(offeredAt) : formatDate(offeredAt),
    formatRupees(fare),
    t(`common.paymentMethod.${paymentMethod}`),
  ];

  return (
    <>
      {!isFirst && <Divider />}
      <ListRow
        accessible
        icon={OUTCOME_ICONS[outcome]}
        title={t('driver.requests.route', { pickupArea, dropArea })}
        subtitle={details.join(' · ')}
        trailing={
          paymentStatus ? (
            <PaymentStatusBadge payment={{ status: paymentStatus, method: paymentMethod }} />
          ) : (
            <Badge label={t(`driver.requests.outcome.${outcome}`)} />
          )
        }
      />
    </>
  );
}
