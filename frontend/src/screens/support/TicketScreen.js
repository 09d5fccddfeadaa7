import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState, Screen, SkeletonRows, Text } from '../../components/ui';
import { MessageComposer } from '../../components/ui/controls/MessageComposer';
import { useTicket, useTicketReplyForm } from '../../hooks/support/useTickets';
import { useUser } from '../../stores/sessionStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { CloseTicketButton } from './CloseTicketButton';
import { TicketThread } from './TicketThread';

/** The thread of the route's param `ticketId`, for its owner and for operations. */
export function TicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const { data: ticket, error, isFetching, refetch } = useTicket(route.params.ticketId);
  const replyForm = useTicketReplyForm(route.params.ticketId);
  const goBack = () => navigation.goBack();

  if (!ticket) {
    return (
      <Screen title={t('support.thread.title')} onBack={goBack}>
        {isFetching ? (
          <SkeletonRows />
        ) : (
          <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
        )}
      </Screen>
    );
  }

  const isOwner = ticket.userId === user.id;
  const isOpen = ticket.status === 'open';
  // `hasDraft` keeps an operator's typed reply when another operator closes the ticket.
  const canReply = ticket.user.status !== 'deleted' && (isOwner || isOpen || replyForm.hasDraft);
  return (
    <Screen
      isScrollable={false}
      onBack={goBack}
      headerContent={<TicketHeading ticket={ticket} isOwner={isOwner} />}
      headerRight={!isOwner && isOpen && <CloseTicketButton ticket={ticket} />}
      footer={
        canReply && (
          <MessageComposer
            form={replyForm}
            label={t('support.thread.reply')}
            placeholder={t('support.thread.placeholder')}
          />
        )
      }
    >
      <TicketThread ticket={ticket} isOwner={isOwner} onRefresh={refetch} />
    </Screen>
  );
}

function TicketHeading({ ticket, isOwner }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {t(`support.subject.${ticket.category}`)}
      </Text>
      {isOwner && (
        <Text variant="bodySmall" color="textSecondary">
          {t('support.thread.team')}
        </Text>
      )}
    </View>
  );
}
