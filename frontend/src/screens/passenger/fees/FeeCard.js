import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckoutButton, CheckoutNotice } from '../../../components/payment/CheckoutControls';
import { FeeStatusBadge } from '../../../components/payment/FeeStatusBadge';
import { Button, Card, ListRow, Notice, Text } from '../../../components/ui';
import { useFeePayment } from '../../../hooks/payment/useFees';
import { spacing } from '../../../theme';
import { formatDate, formatRupees, formatTime } from '../../../utils/format';

/** @param {{fee: import('../../../services/api/apiTypes').components['schemas']['FeeDetailView']}} props */
export function FeeCard({ fee, onDispute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payment = useFeePayment(fee);

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`payment.fee.kind.${fee.kind}`)}
        subtitle={`${formatDate(fee.createdAt)} · ${formatTime(fee.createdAt)}`}
        trailing={
          <View style={styles.amount}>
            <Text variant="heading">{formatRupees(fee.amount)}</Text>
            <FeeStatusBadge fee={fee} />
          </View>
        }
        onPress={() => navigation.navigate('RideDetail', { rideId: fee.rideId })}
      />
      {fee.status === 'open' && fee.isHeld && (
        <Notice icon="pause-circle" message={t('payment.fee.held')} />
      )}
      {fee.status === 'open' && fee.reservedByRideId && (
        <Notice icon="info" message={t('payment.fee.reserved')} />
      )}
      {fee.settledOnRideId && <Notice icon="info" message={t('payment.fee.settledOnRide')} />}
      {payment.isPayable && <CheckoutNotice payment={payment} />}
      {(fee.status !== 'waived' || fee.disputeTicketId) && (
        <View style={styles.actions}>
          {payment.isPayable && (
            <CheckoutButton isCompact payment={payment} amount={fee.amount} style={styles.action} />
          )}
          <DisputeButton ticketId={fee.disputeTicketId} onDispute={onDispute} />
        </View>
      )}
    </Card>
  );
}

function DisputeButton({ ticketId, onDispute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.action };

  if (ticketId) {
    return (
      <Button
        label={t('payment.fee.seeDispute')}
        onPress={() => navigation.navigate('Ticket', { ticketId })}
        {...buttonProps}
      />
    );
  }
  return <Button label={t('payment.fee.dispute')} onPress={onDispute} {...buttonProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  amount: { alignItems: 'flex-end', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  action: { flexGrow: 1 },
});
