import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, IconButton, Screen, Text } from '../../components/ui';
import { MessageComposer } from '../../components/ui/controls/MessageComposer';
import { ThreadScrollView } from '../../components/ui/layout/ThreadScrollView';
import { MessageBubble } from '../../components/ui/MessageBubble';
import { useChatForm, useChatMessages, useMarkChatRead } from '../../hooks/chat/useChat';
import { useCallAction } from '../../hooks/chat/useContactActions';
import { useUser } from '../../stores/sessionStore';
import { getChatText, getOtherPartyName } from '../../utils/chat/chatText';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatTime } from '../../utils/format';
import { SosButton } from '../safety/SosButton';
import { ChatPresets } from './ChatPresets';
import { ChatSkeleton } from './ChatSkeleton';

export function ChatScreen({ navigation, ride }) {
  const { t } = useTranslation();
  const user = useUser();
  const messagesQuery = useChatMessages(ride.id);
  const form = useChatForm(ride.id);
  const callAction = useCallAction(ride);
  const name = getOtherPartyName(ride, user.role);

  return (
    <Screen
      isScrollable={false}
      onBack={() => navigation.goBack()}
      headerContent={
        <Text role="heading" variant="heading" numberOfLines={1}>
          {name}
        </Text>
      }
      headerRight={
        <>
          {callAction && <IconButton {...callAction} />}
          <SosButton rideId={ride.id} />
        </>
      }
      footer={
        <>
          <ChatPresets rideId={ride.id} userRole={user.role} />
          <MessageComposer
            form={form}
            label={t('chat.fieldLabel')}
            placeholder={t('chat.placeholder')}
          />
        </>
      }
    >
      <ThreadScrollView onRefresh={messagesQuery.refetch}>
        <ChatMessages query={messagesQuery} userId={user.id} otherPartyName={name} />
      </ThreadScrollView>
    </Screen>
  );
}

function ChatMessages({ query, userId, otherPartyName }) {
  const { t } = useTranslation();
  const { data: messages, error, isFetching, refetch } = query;
  useMarkChatRead(messages);

  if (!messages) {
    return isFetching ? (
      <ChatSkeleton />
    ) : (
      <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
    );
  }
  if (messages.length === 0) {
    const title = t('chat.emptyTitle', { name: otherPartyName });
    return <EmptyState title={title} message={t('chat.emptyMessage')} />;
  }
  return messages.map((message) => {
    const isOutgoing = message.senderId === userId;
    return (
      <MessageBubble
        key={message.id}
        text={getChatText(message)}
        caption={`${isOutgoing ? t('chat.you') : otherPartyName} · ${formatTime(message.at)}`}
        isOutgoing={isOutgoing}
      />
    );
  });
}
