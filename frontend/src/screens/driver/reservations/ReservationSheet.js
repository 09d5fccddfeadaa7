import { useTranslation } from 'react-i18next';

import { Button, IconCircle, ListRow, ModalSheet, Notice, Text } from '../../../components/ui';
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

  const deadline = formatServiceTime(getOnlineDeadline(pickupAt), timeZone);

  return (
    <ModalSheet
      isVisible
      title={getText('title')}
      onClose={onClose}
      footer={
        <>
          {change.errorMessage && <Notice tone="danger" message={change.errorMessage} />}
          <Button
            label={getText('confirm')}
            isLoading={change.isSubmitting}
            onPress={change.submitChange}
          />
          <Button variant="secondary" label={getText('dismiss')} onPress={onClose} />
        </>
      }
    >
      <ListRow
        accessible
        leading={<IconCircle name="calendar" tone="accent" />}
        title={formatPickupTime(pickupAt, timeZone)}
        subtitle={t('driver.requests.route', { pickupArea, dropArea })}
      />
      <Text color="textSecondary">{getText('message', { deadline })}</Text>
    </ModalSheet>
  );
}
