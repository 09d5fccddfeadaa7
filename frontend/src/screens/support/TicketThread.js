import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow, Notice } from '../../components/ui';
import { ThreadScrollView } from '../../components/ui/layout/ThreadScrollView';
import { MessageBubble } from '../../components/ui/MessageBubble';
import { sizes, spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';
import { DisputedFeeRow } from './DisputedFeeRow';
import { LinkedRideRow } from './RideRow';

export function TicketThread({ ticket, isOwner, onRefresh }) {
  const { t } = useTranslation();
  const ownerName = isOwner ? t('support.thread.you') : ticket.user.name;
  const getAuthorName = (message) => (message.isFromSupport ? t('support.thread.team') : ownerName);

  return (
    <ThreadScrollView onRefresh={onRefresh}>
      {(ticket.rideId || !isOwner) && <TicketLinks ticket={ticket} isOwner={isOwner} />}
      {ticket.messages.map((message) => (
        <MessageBubble
          key={message.id}
          text={message.text}
          caption={`${getAuthorName(message)} · ${formatDateAndTime(message.at)}`}
          isOutgoing={isOwner ? !message.isFromSupport : message.isFromSupport}
        />
      ))}
      <StatusNotice ticket={ticket} isOwner={isOwner} />
    </ThreadScrollView>
  );
}

function TicketLinks({ ticket, isOwner }) {
  const { user, rideId } = ticket;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.links}>
      {!isOwner && (
        <ListRow
          leading={<Avatar name={user.name} size={sizes.iconCircle} />}
          title={user.name}
          subtitle={t(`support.thread.role.${user.role}`)}
          onPress={() => navigation.navigate('Account', { userId: user.id })}
        />
      )}
      {rideId && (
        <LinkedRideRow
          rideId={rideId}
          onPress={() => navigation.navigate('RideDetail', { rideId })}
        />
      )}
      {!isOwner && rideId && <DisputedFeeRow ticket={ticket} />}
    </Card>
  );
}

function StatusNotice({ ticket, isOwner }) {
  const { t } = useTranslation();
  if (ticket.user.status === 'deleted') {
    return (
      <Notice icon="user-x" message={t('support.thread.ownerDeleted')} style={styles.status} />
    );
  }
  if (ticket.status === 'closed') {
    const message = t(isOwner ? 'support.thread.closed' : 'support.thread.closedForOperations');
    return <Notice icon="check-circle" message={message} style={styles.status} />;
  }
  if (isOwner && ticket.isAwaitingSupport) {
    return <Notice icon="clock" message={t('support.thread.waiting')} style={styles.status} />;
  }
  return null;
}

const styles = StyleSheet.create({
  links: { paddingVertical: 0, paddingHorizontal: spacing.md },
  status: { alignSelf: 'center', paddingHorizontal: spacing.lg },
});
