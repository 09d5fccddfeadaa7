import { useTranslation } from 'react-i18next';

import { MessageComposer } from '../../components/MessageComposer';
import { useTicketReplyForm } from '../../hooks/useTickets';

export function ReplyComposer({ ticketId }) {
  const { t } = useTranslation();
  const form = useTicketReplyForm(ticketId);
  return (
    <MessageComposer
      form={form}
      label={t('support.thread.reply')}
      placeholder={t('support.thread.placeholder')}
    />
  );
}
