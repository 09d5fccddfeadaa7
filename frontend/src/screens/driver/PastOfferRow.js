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
  const { offeredAt, pickupArea, dropArea, fare, paymentMethod } = offer;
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
        icon={OUTCOME_ICONS[getOutcome(offer)]}
        title={t('driver.requests.route', { pickupArea, dropArea })}
        subtitle={details.join(' · ')}
        trailing={<OutcomeBadge offer={offer} />}
      />
    </>
  );
}

function OutcomeBadge({ offer }) {
  const { t } = useTranslation();
  const { paymentStatus: status, paymentMethod: method } = offer;

  // A fare that the driver reported as unpaid also has status 'failed'.
  if (status === 'failed') {
    return <Badge tone="danger" label={t('payment.collect.notPaid')} />;
  }
  return status ? (
    <PaymentStatusBadge payment={{ status, method }} />
  ) : (
    <Badge label={t(`driver.requests.outcome.${getOutcome(offer)}`)} />
  );
}
