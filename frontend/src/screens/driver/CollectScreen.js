import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconCircle, Notice, Screen, Text } from '../../components';
import { FareBreakdown } from '../../components/ride/FareBreakdown';
import { RouteStops } from '../../components/ride/RouteStops';
import { TripSummaryBadge } from '../../components/ride/TripSummaryBadge';
import { useCashCollection } from '../../hooks/useCashCollection';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatRupees, formatTime } from '../../utils/format';
import { ReportButton } from '../support/ReportButton';

export function CollectScreen({ ride }) {
  const { t } = useTranslation();
  const { confirmReceipt, isSaving, errorMessage } = useCashCollection(ride);
  const amount = formatRupees(ride.totalAmount);

  return (
    <Screen
      title={t('driver.collect.title')}
      headerRight={<TripSummaryBadge ride={ride} />}
      contentStyle={styles.content}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('driver.collect.confirm', { amount })}
            isLoading={isSaving}
            onPress={confirmReceipt}
          />
          <ReportButton rideId={ride.id} variant="secondary" />
        </>
      }
    >
      <View accessible style={styles.amountCard}>
        <IconCircle name="cash" tone="inverse" />
        <Text variant="label" color="textInverseMuted" align="center" style={styles.prompt}>
          {t('driver.collect.prompt', { name: ride.passenger.firstName })}
        </Text>
        <Text variant="amountLarge" color="textInverse" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
      </View>
      <FareBreakdown ride={ride} />
      <Card>
        <RouteStops
          pickup={{ title: ride.pickup.label, trailing: formatTime(ride.statusTimes.in_trip) }}
          drop={{ title: ride.drop.label, trailing: formatTime(ride.statusTimes.completed) }}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  amountCard: {
    flexGrow: 1,
    maxHeight: sizes.amountCardMaxHeight,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  prompt: { marginTop: spacing.md },
});
