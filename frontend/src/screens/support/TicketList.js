import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, IconCircle, PagedList, Text } from '../../components/ui';
import { WrappingRow } from '../../components/ui/WrappingRow';
import { useTickets } from '../../hooks/support/useTickets';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { formatTimeOrDate } from '../../utils/chat/messageTime';
import { getErrorMessage } from '../../utils/errorMessage';
import { CATEGORY_ICONS } from './categoryIcons';

/** The user's own tickets, or every user's for operations. `status` is an optional filter. */
export function TicketList({ status, emptyState }) {
  const query = useTickets(status);
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={emptyState}
      renderItem={({ item }) => <TicketCard ticket={item} />}
    />
  );
}

function TicketCard({ ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = ticket.userId === useUser().id;
  const subject = t(`support.subject.${ticket.category}`);
  const time = formatTimeOrDate(ticket.updatedAt);
  const isOpenSafetyTicket = ticket.category === 'safety' && ticket.status === 'open';

  return (
    <Card
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      style={styles.card}
    >
      <WrappingRow
        leading={
          <IconCircle
            name={CATEGORY_ICONS[ticket.category]}
            tone={isOpenSafetyTicket ? 'danger' : 'neutral'}
          />
        }
        title={isOwner ? subject : ticket.user.name}
        subtitle={isOwner ? time : `${t(`support.category.${ticket.category}`)} · ${time}`}
        trailing={<StatusBadge ticket={ticket} isOwner={isOwner} />}
      />
      <Text color="textSecondary" numberOfLines={2}>
        {ticket.lastMessagePreview}
      </Text>
    </Card>
  );
}

// The accent marks tickets that await the viewer's reply.
function StatusBadge({ ticket: { status, isAwaitingSupport, user }, isOwner }) {
  const { t } = useTranslation();
  if (user.status === 'deleted') {
    return <Badge label={t('support.status.ownerDeleted')} />;
  }
  if (status === 'closed') {
    return <Badge icon="check" label={t('support.status.closed')} />;
  }
  if (isAwaitingSupport) {
    return <Badge tone={isOwner ? 'neutral' : 'accent'} label={t('support.status.waiting')} />;
  }
  return <Badge tone={isOwner ? 'accent' : 'neutral'} label={t('support.status.answered')} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm },
});
