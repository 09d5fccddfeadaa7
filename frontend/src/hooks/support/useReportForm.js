import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileReport } from '../../services/api/support';
import { showToast } from '../../stores/toastStore';
import { useMessageForm } from './useMessageForm';

export function useReportForm(rideId, onSent) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();

  async function sendReport({ text }) {
    await fileReport(rideId, { reason, text });
    showToast({ message: t('support.report.sent') });
  }

  const form = useMessageForm({
    draftKey: `report:${rideId}`,
    sendMessage: sendReport,
    areOtherFieldsValid: Boolean(reason),
    onSent,
  });
  return { ...form, reason, setReason };
}
