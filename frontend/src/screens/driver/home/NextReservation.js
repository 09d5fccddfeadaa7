import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconCircle, ListRow } from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import { useDriverScheduledRides } from '../../../hooks/driver/useReservations';
import { spacing } from '../../../theme';
import { formatPickupTime } from '../../../utils/scheduling/serviceTime';
import { OnlineDeadlineNotice } from '../reservations/OnlineDeadlineNotice';

/** Links to the upcoming rides, also while no reservation exists or has loaded. */
export function NextReservation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const ride = useDriverScheduledRides({ isReserved: true }).data?.pages[0].items[0];

  if (!ride) {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="calendar"
          title={t('reservations.title')}
          subtitle={t('reservations.invitation')}
          onPress={() => navigation.navigate('Reservations')}
        />
      </Card>
    );
  }
  const { pickupAt, pickupArea, dropArea } = ride;
  return (
    <Card style={[styles.card, styles.reservedCard]}>
      <ListRow
        leading={<IconCircle name="calendar" tone="accent" />}
        title={formatPickupTime(pickupAt, timeZone)}
        subtitle={t('reservations.nextRoute', { pickupArea, dropArea })}
        onPress={() => navigation.navigate('Reservations', { filter: 'reserved' })}
      />
      <OnlineDeadlineNotice pickupAt={pickupAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.md },
  reservedCard: { paddingBottom: spacing.md },
});
