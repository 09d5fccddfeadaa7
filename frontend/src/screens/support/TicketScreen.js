import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState, Screen, SkeletonRows, Text } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTicket } from '../../hooks/useTickets';
import { getErrorMessage } from '../../utils/errorMessage';
import { CloseTicketButton } from './CloseTicketButton';
import { ReplyComposer } from './ReplyComposer';
import { TicketThread } from './TicketThread';

/** The thread of the route's param `ticketId`, for its owner and for operations. */
export function TicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: ticket, error, isFetching, refetch } = useTicket(route.params.ticketId);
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
  return (
    <Screen
      isScrollable={false}
      onBack={goBack}
      headerContent={<TicketHeading ticket={ticket} isOwner={isOwner} />}
      headerRight={!isOwner && isOpen && <CloseTicketButton ticket={ticket} />}
      footer={(isOwner || isOpen) && <ReplyComposer ticketId={ticket.id} />}
    >
      <TicketThread ticket={ticket} isOwner={isOwner} onRefresh={refetch} />
    </Screen>
  );
}

function TicketHeading({ ticket, isOwner }) {
  const { t } = useTranslation();
  const subject = t(`support.subject.${ticket.category}`);
  return (
    <View>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {isOwner ? subject : ticket.user.name}
      </Text>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {isOwner ? t('support.thread.team') : subject}
      </Text>
    </View>
  );
}
