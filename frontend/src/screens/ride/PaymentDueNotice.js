import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../components/ui/ActionNotice';
import { reopenRide, useCurrentRide } from '../../stores/rideStore';
import { formatRupees } from '../../utils/format';
import { getPaymentStage } from '../../utils/payment/payment';

const APPEARANCES = {
  cash: { icon: 'cash', tone: 'neutral', action: 'see' },
  waiting: { icon: 'clock', tone: 'neutral', action: 'see' },
  due: { icon: 'smartphone', tone: 'accent', action: 'pay' },
  failed: { icon: 'alert-circle', tone: 'danger', action: 'pay' },
};

/** Opens Pay for a `ride` that awaits payment. Hidden while a ride's screen replaces the tabs. */
export function PaymentDueNotice({ ride }) {
  const { t } = useTranslation();
  const currentRide = useCurrentRide();

  if (currentRide) {
    return null;
  }
  const stage = getPaymentStage(ride);
  const { icon, tone, action } = APPEARANCES[stage];
  return (
    <ActionNotice
      icon={icon}
      tone={tone}
      message={t(`payment.due.message.${stage}`, {
        amount: formatRupees(ride.totalAmount),
        drop: ride.drop.label,
      })}
      actionLabel={t(`payment.due.${action}`)}
      onAction={() => reopenRide(ride)}
    />
  );
}
