import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar, Card, ListRow, Notice, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/messageTime';
import { LinkedRideRow } from './RideRow';

/** Scrolls to the newest message when one arrives and when the keyboard opens. */
export function TicketThread({ ticket, isOwner }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  const ownerName = isOwner ? t('support.thread.you') : ticket.user.name;

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.thread}
    >
      {(ticket.rideId || !isOwner) && <TicketLinks ticket={ticket} isOwner={isOwner} />}
      {ticket.messages.map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          authorName={message.isFromSupport ? t('support.thread.team') : ownerName}
          isOutgoing={isOwner ? !message.isFromSupport : message.isFromSupport}
        />
      ))}
      <StatusNotice ticket={ticket} isOwner={isOwner} />
    </ScrollView>
  );
}

function TicketLinks({ ticket: { user, rideId }, isOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.links}>
      {!isOwner && (
        <ListRow
          leading={<Avatar name={user.name} />}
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
    </Card>
  );
}

function MessageBubble({ message, authorName, isOutgoing }) {
  return (
    <View accessible style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        <Text selectable color={isOutgoing ? 'textInverse' : 'textPrimary'}>
          {message.text}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {`${authorName} · ${formatDateAndTime(message.at)}`}
      </Text>
    </View>
  );
}

function StatusNotice({ ticket, isOwner }) {
  const { t } = useTranslation();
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
  thread: { gap: spacing.lg, paddingBottom: spacing.xs },
  links: { paddingVertical: 0, paddingHorizontal: spacing.md },
  message: { maxWidth: '85%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.xs },
  outgoingMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  incomingBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surfaceMuted },
  outgoingBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
  status: { alignSelf: 'center', paddingHorizontal: spacing.lg },
});
