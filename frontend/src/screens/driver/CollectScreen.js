import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TotalReductionNotice } from '../../components/payment/TotalReductionNotice';
import { FareBreakdown } from '../../components/ride/FareBreakdown';
import { RouteStops } from '../../components/ride/RouteStops';
import { TripSummaryBadge } from '../../components/ride/TripSummaryBadge';
import { Button, Card, ConfirmSheet, Notice, Screen } from '../../components/ui';
import { useFareCollection } from '../../hooks/payment/useFareCollection';
import { spacing } from '../../theme';
import { formatRupees, formatTime } from '../../utils/format';
import { isAwaitingPayment } from '../../utils/payment/payment';
import { SosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { ReportButton } from '../support/ReportButton';
import { AmountCard } from './ride/AmountCard';

export function CollectScreen({ ride }) {
  const { t } = useTranslation();
  const collection = useFareCollection(ride);

  return (
    <Screen
      title={t('driver.collect.title')}
      headerRight={<SosButton rideId={ride.id} />}
      contentStyle={styles.content}
      footer={<CollectFooter ride={ride} collection={collection} />}
    >
      {ride.isCompletedByOperations && (
        <Notice icon="info" message={t('history.completedByOperations')} />
      )}
      <AmountCard ride={ride} stage={collection.stage} />
      <TotalReductionNotice totalAmount={ride.totalAmount} />
      <FareBreakdown ride={ride} />
      <Card style={styles.route}>
        <View style={styles.summary}>
          <TripSummaryBadge ride={ride} />
        </View>
        <RouteStops
          pickup={{ title: ride.pickup.label, trailing: formatTime(ride.statusTimes.in_trip) }}
          drop={{ title: ride.drop.label, trailing: formatTime(ride.statusTimes.completed) }}
        />
      </Card>
      <StopSharingNotice rideId={ride.id} />
      <ConfirmSheet
        isVisible={collection.isCashSheetOpen}
        title={t('payment.collect.cashTitle', { name: ride.passenger.firstName })}
        message={t('payment.collect.cashMessage')}
        errorMessage={collection.cashError}
        confirmLabel={t('driver.collect.confirm', { amount: formatRupees(ride.totalAmount) })}
        cancelLabel={t('payment.collect.keepWaiting')}
        isLoading={collection.isConfirmingCash}
        onConfirm={collection.confirmCash}
        onCancel={collection.closeCashSheet}
      />
      <ConfirmSheet
        isVisible={collection.isNonPaymentSheetOpen}
        title={t('payment.collect.notPaidTitle', { name: ride.passenger.firstName })}
        message={t('payment.collect.notPaidMessage', { amount: formatRupees(ride.totalAmount) })}
        errorMessage={collection.nonPaymentError}
        confirmLabel={t('payment.collect.notPaidConfirm')}
        cancelLabel={t('payment.collect.keepWaiting')}
        isLoading={collection.isReportingNonPayment}
        onConfirm={collection.reportNonPayment}
        onCancel={collection.closeNonPaymentSheet}
      />
    </Screen>
  );
}

function CollectFooter({ ride, collection }) {
  const { t } = useTranslation();
  const { stage, cashError } = collection;

  return (
    <>
      {ride.payment.method === 'digital' && stage !== 'unpaid' && (
        <Notice icon="info" message={t(`payment.collect.advice.${stage}`)} />
      )}
      {stage === 'cash' && cashError && <Notice tone="danger" message={cashError} />}
      {stage === 'cash' && (
        <Button
          label={t('driver.collect.confirm', { amount: formatRupees(ride.totalAmount) })}
          isLoading={collection.isConfirmingCash}
          onPress={collection.confirmCash}
        />
      )}
      {stage !== 'cash' && isAwaitingPayment(ride) && (
        <Button
          isCompact
          variant="secondary"
          icon="cash"
          label={t('payment.collect.paidInCash')}
          onPress={collection.openCashSheet}
        />
      )}
      {stage === 'paid' && <Button label={t('ride.payment.done')} onPress={collection.closeRide} />}
      <View style={styles.problems}>
        {stage !== 'paid' && (
          <Button
            isCompact
            variant="secondary"
            label={t('payment.collect.notPaid')}
            onPress={collection.openNonPaymentSheet}
            style={styles.problem}
          />
        )}
        <ReportButton isCompact rideId={ride.id} variant="secondary" style={styles.problem} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  route: { gap: spacing.md },
  summary: { alignSelf: 'flex-start' },
  problems: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  problem: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
