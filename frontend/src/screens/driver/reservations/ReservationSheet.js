import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useReservationChange } from '../../../hooks/driver/useReservations';
import { reserveRide, withdrawReservation } from '../../../services/api/reservations';
import { getOnlineDeadline } from '../../../utils/scheduling/reservation';
import { formatPickupTime, formatServiceTime } from '../../../utils/scheduling/serviceTime';

/** Confirms the withdrawal if `ride.isReserved`, otherwise the reservation. */
export function ReservationSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { id, isReserved, pickupAt, pickupArea, dropArea } = ride;
  const getText = (key, values) =>
    t(isReserved ? `reservations.withdraw.${key}` : `reservations.reserve.${key}`, values);
  const change = useReservationChange({
    mutationFn: () => (isReserved ? withdrawReservation(id) : reserveRide(id)),
    successMessage: getText('done'),
    onDone: onClose,
  });

  return (
    <ConfirmSheet
      isVisible
      title={getText('title')}
      message={getText('message', {
        route: t('driver.requests.route', { pickupArea, dropArea }),
        time: formatPickupTime(pickupAt, timeZone),
        deadline: formatServiceTime(getOnlineDeadline(pickupAt), timeZone),
      })}
      errorMessage={change.errorMessage}
      confirmLabel={getText('confirm')}
      cancelLabel={getText('dismiss')}
      isLoading={change.isSubmitting}
      onConfirm={change.submitChange}
      onCancel={onClose}
    />
  );
}
