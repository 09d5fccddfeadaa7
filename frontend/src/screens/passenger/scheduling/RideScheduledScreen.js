import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDriverStatus } from '../../../components/ride/DriverStatus';
import { RideSummaryCard } from '../../../components/ride/RideSummaryCard';
import { Button, IconCircle, Notice, Screen, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useUpcomingRides } from '../../../hooks/scheduling/useUpcomingRides';
import { spacing } from '../../../theme';
import { formatPickupTime, formatWeekdays } from '../../../utils/scheduling/serviceTime';

/** Confirms the route parameter `scheduledRide`, which has just been booked. */
export function RideScheduledScreen({ navigation, route }) {
  const { scheduledRide } = route.params;
  const { id, pickupAt, series, guest } = scheduledRide;
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const title = guest
    ? t('scheduling.confirmation.titleForGuest', { name: guest.name })
    : t('scheduling.confirmation.title');
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('scheduling.confirmation.view')}
            onPress={() => navigation.replace('UpcomingRide', { scheduledRideId: id })}
          />
          <Button
            isCompact
            variant="text"
            label={t('scheduling.confirmation.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <IconCircle name="check" tone="success" />
        <Text variant="label" color="success">
          {title}
        </Text>
        <Text role="heading" variant="display" align="center">
          {formatPickupTime(pickupAt, timeZone)}
        </Text>
        {series && <Text color="textSecondary">{formatWeekdays(series.weekdays)}</Text>}
      </View>
      <RideSummaryCard ride={scheduledRide} />
      <ReservationNotice scheduledRideId={id} />
      <Notice icon="bell" message={t('scheduling.confirmation.updates')} />
      <Notice icon="check-circle" message={t('scheduling.confirmation.freeCancellation')} />
      {series && <Notice icon="repeat" message={t('scheduling.confirmation.seriesPrices')} />}
    </Screen>
  );
}

/** A driver can reserve the ride while the confirmation is open. */
function ReservationNotice({ scheduledRideId }) {
  const { t } = useTranslation();
  const listedRide = useUpcomingRides().data?.find(({ id }) => id === scheduledRideId);
  return listedRide?.driver ? (
    <Notice tone="accent" icon="check-decagram" message={formatDriverStatus(listedRide, t)} />
  ) : (
    <Notice tone="accent" icon="search" message={t('scheduling.confirmation.noDriverYet')} />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxl },
});
