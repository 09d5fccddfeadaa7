import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, Text } from '../../../components/ui';
import { useDisputeForm } from '../../../hooks/payment/useFees';
import { formatRupees } from '../../../utils/format';
import { MessageField } from '../../support/MessageField';

export function DisputeSheet({ fee, onClose }) {
  const { t } = useTranslation();
  const form = useDisputeForm(fee, onClose);

  return (
    <ModalSheet isVisible title={t('payment.dispute.title')} onClose={onClose}>
      <Text color="textSecondary">
        {fee.restsOnDistantArrival
          ? t('payment.dispute.distantArrival')
          : t('payment.dispute.message', { amount: formatRupees(fee.amount) })}
      </Text>
      <MessageField form={form} label={t('payment.dispute.label')} />
      {form.sendError && <Notice tone="danger" message={form.sendError} />}
      <Button
        label={t('payment.dispute.send')}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
