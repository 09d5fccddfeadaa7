import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text, Touchable } from '../../components/ui';
import { useTimeZone } from '../../hooks/common/useConfig';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatTimeOrDate } from '../../utils/chat/messageTime';
import { formatRupees } from '../../utils/format';
import { getCreditor } from '../../utils/payment/earnings';
import { formatPickupTime } from '../../utils/scheduling/serviceTime';

const ICONS = {
  ride_matched: 'user-check',
  driver_arrived: 'map-pin',
  ride_completed: 'check',
  ride_cancelled: 'x',
  verification_approved: 'check-decagram',
  verification_rejected: 'file-text',
  approval_withdrawn: 'file-text',
  fee_charged: 'cash',
  fee_waived: 'cash',
  fee_credited: 'cash',
  fee_upheld: 'cash',
  fee_dropped: 'minus-circle',
  fare_credited: 'cash',
  credit_reversed: 'minus-circle',
  payment_failed: 'alert-circle',
  payment_recorded: 'check-circle',
  refund_due: 'clock',
  refund_sent: 'rotate-ccw',
  fare_reduced: 'minus-circle',
  settlement_recorded: 'check-circle',
  offers_missed: 'power',
  ticket_replied: 'message-circle',
  ticket_closed: 'check-circle',
  report_reviewed: 'shield',
  account_suspended: 'slash',
  account_restored: 'unlock',
  driver_applied: 'user-plus',
  ticket_opened: 'message-circle',
  report_filed: 'flag',
  schedule_reserved: 'user-check',
  schedule_withdrawn: 'user-x',
  schedule_reminder: 'clock',
  schedule_unreserved: 'alert-circle',
  schedule_expired: 'x',
  series_ended: 'repeat',
  reservation_assigned: 'calendar',
  reservation_reminder: 'clock',
  reservation_cancelled: 'x',
  document_expiring: 'clock',
  document_expired: 'alert-circle',
  renewal_approved: 'check-circle',
  renewal_rejected: 'file-text',
  selfie_mismatch: 'camera',
  unknown: 'bell',
};

// The `reason` of these kinds is an ExpiringDocument.
const DOCUMENT_NOTICE_KINDS = [
  'document_expiring',
  'document_expired',
  'renewal_approved',
  'renewal_rejected',
];

function getMessageContext({ kind, amount, reason, ride }) {
  if (kind === 'settlement_recorded') {
    return getCreditor(amount);
  }
  if (reason) {
    return 'reason';
  }
  return ride?.isCompletedByOperations ? 'operations' : undefined;
}

/** Returns the person, the route and the booked time, or an empty string without any. */
function formatSubject({ kind, personName, ride, pickupAt }, timeZone, t) {
  const person =
    personName && kind === 'report_filed'
      ? t('inbox.reportedPerson', { name: personName })
      : personName;
  const route = ride && t('earnings.route', { pickup: ride.pickupArea, drop: ride.dropArea });
  const pickupTime =
    pickupAt && t('inbox.pickupTime', { time: formatPickupTime(pickupAt, timeZone) });
  return [person, route, pickupTime].filter(Boolean).join(' · ');
}

/** @param {{notice: import('../../services/api/notices').Notice, isUnread: boolean, onPress?: () => void}} props */
export function NoticeRow({ notice, isUnread, onPress }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  // A newer server can send a kind that this version of the app lacks.
  const kind = notice.kind in ICONS ? notice.kind : 'unknown';
  const title = t(`inbox.notice.${kind}.title`, {
    document: DOCUMENT_NOTICE_KINDS.includes(kind) && t(`inbox.document.${notice.reason}`),
  });
  const message = t(`inbox.notice.${kind}.message`, {
    context: getMessageContext(notice),
    reason: notice.reason,
    amount: formatRupees(Math.abs(notice.amount ?? 0)),
  });
  const subject = formatSubject(notice, timeZone, t);
  const time = formatTimeOrDate(notice.createdAt);
  const label = [isUnread && t('inbox.unread'), title, message, subject, time]
    .filter(Boolean)
    .join(', ');
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible aria-label={label} onPress={onPress} style={styles.row}>
      <IconCircle name={ICONS[kind]} tone={isUnread ? 'accent' : 'neutral'} />
      <View style={styles.texts}>
        <View style={[styles.line, styles.titleLine]}>
          <Text variant="label" style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'textMuted'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="bodySmall" color="textSecondary" style={styles.fill}>
            {message}
          </Text>
          {isUnread && <View style={styles.dot} />}
        </View>
        {subject !== '' && (
          <Text variant="caption" color="textMuted">
            {subject}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleLine: { alignItems: 'baseline' },
  fill: { flex: 1 },
  dot: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
