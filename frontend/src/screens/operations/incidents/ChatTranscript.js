import { useTranslation } from 'react-i18next';

import { ErrorState, SkeletonRows, Text } from '../../../components/ui';
import { MessageBubble } from '../../../components/ui/MessageBubble';
import { useChatTranscript } from '../../../hooks/operations/useIncidents';
import { getChatText } from '../../../utils/chat/chatText';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatTime } from '../../../utils/format';
import { IncidentSection } from './IncidentSection';

export function ChatTranscript({ incident }) {
  const { t } = useTranslation();
  return (
    <IncidentSection title={t('incidents.detail.chat')}>
      <Messages incident={incident} />
    </IncidentSection>
  );
}

function Messages({ incident }) {
  const { t } = useTranslation();
  const { reporter, otherParty } = incident;
  const { data: messages, error, refetch } = useChatTranscript(incident);

  if (!messages) {
    return error ? (
      <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />
    ) : (
      <SkeletonRows rowCount={1} />
    );
  }
  if (messages.length === 0) {
    return <Text color="textSecondary">{t('incidents.detail.noChat')}</Text>;
  }
  return messages.map((message) => {
    const sender = message.senderId === reporter.id ? reporter : otherParty;
    return (
      <MessageBubble
        key={message.id}
        isOutgoing={sender === reporter}
        caption={`${sender.name} · ${formatTime(message.at)}`}
        text={getChatText(message)}
      />
    );
  });
}
