import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text, TextLink } from '../../../components';
import { FeeStatusBadge } from '../../../components/payment/FeeStatusBadge';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';

function getNoteKey({ status, reservedByRideId, settledOnRideId }) {
  if (status === 'open') {
    return reservedByRideId ? 'payment.fee.reserved' : 'history.fee.carried';
  }
  if (status === 'settled') {
    return settledOnRideId ? 'payment.fee.settledOnRide' : 'history.fee.paidDirectly';
  }
  return 'history.fee.nothingOwed';
}

/** The fee that a ride created. Only its passenger gets the note and the link to act on it. */
export function RideFeeCard({ fee, isOwnFee }) {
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
      {isOwnFee && (
        <Text variant="bodySmall" color="textSecondary">
          {t(getNoteKey(fee))}
        </Text>
      )}
      {isOwnFee && fee.status !== 'waived' && <FeeLink fee={fee} />}
    </Card>
  );
}

function FeeLink({ fee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <Divider />
      <TextLink
        label={t(fee.status === 'open' ? 'payment.seeFees' : 'history.fee.dispute')}
        onPress={() => navigation.navigate('Fees')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, flexWrap: 'wrap' },
  link: { marginTop: spacing.sm, marginBottom: -spacing.md, gap: spacing.xs },
});
