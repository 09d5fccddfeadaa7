import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeeStatusBadge } from '../../../components/payment/FeeStatusBadge';
import { Card, Divider, Text, TextLink } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

function getPassengerNoteKey({ status, isHeld, reservedByRideId, settledOnRideId }) {
  if (status === 'open' && isHeld) {
    return 'payment.fee.held';
  }
  if (status === 'open') {
    return reservedByRideId ? 'payment.fee.reserved' : 'history.fee.carried';
  }
  if (status === 'settled') {
    return settledOnRideId ? 'payment.fee.settledOnRide' : 'history.fee.paidDirectly';
  }
  return 'history.fee.nothingOwed';
}

/** The fee that a ride created. A driver has one only for an unpaid ride. */
export function RideFeeCard({ ride: { fee, finalFare }, role }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <View style={[styles.row, styles.description]}>
          <Text variant="label">{t(`payment.fee.kind.${fee.kind}`)}</Text>
          <FeeStatusBadge fee={fee} />
        </View>
        <Text variant="heading">{formatRupees(fee.amount)}</Text>
      </View>
      {role !== 'ops' && (
        <Text variant="bodySmall" color="textSecondary">
          {role === 'driver'
            ? t(`history.fee.driverFare.${fee.status}`, { fare: formatRupees(finalFare) })
            : t(getPassengerNoteKey(fee))}
        </Text>
      )}
      {role === 'passenger' && fee.status !== 'waived' && <FeeLink fee={fee} />}
    </Card>
  );
}

function getLinkKey({ status, disputeTicketId }) {
  if (disputeTicketId) {
    return 'history.fee.see';
  }
  return status === 'open' ? 'payment.seeFees' : 'history.fee.dispute';
}

function FeeLink({ fee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <Divider />
      <TextLink label={t(getLinkKey(fee))} onPress={() => navigation.navigate('Fees')} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, flexWrap: 'wrap' },
  link: { marginTop: spacing.sm, marginBottom: -spacing.md, gap: spacing.xs },
});
