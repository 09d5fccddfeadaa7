import { useTranslation } from 'react-i18next';

import { ModalSheet, Text, TextField } from '../../components/ui';
import { getActionErrorMessage } from '../../hooks/operations/useOperationsAction';
import { useMessageForm } from '../../hooks/support/useMessageForm';
import { FormSheetFooter } from './FormSheetFooter';

const MAX_REASON_LENGTH = 500;

/**
 * Asks for the reason of a decision and passes it to the mutation `action`. The text stays under
 * `draftKey` until the request succeeds, also when the sheet or its screen is closed.
 */
export function ReasonSheet({
  isVisible,
  title,
  message,
  notice,
  confirmLabel,
  confirmVariant = 'danger',
  isComplete = true,
  draftKey,
  action,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useMessageForm({
    draftKey,
    sendMessage: ({ text }) => action.mutateAsync(text.trim()),
  });

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <FormSheetFooter
          errorMessage={getActionErrorMessage(action.error)}
          label={confirmLabel}
          variant={confirmVariant}
          disabled={!isComplete || form.text.trim() === ''}
          isLoading={form.isSending}
          onPress={form.submitForm}
          onCancel={onClose}
        />
      }
    >
      <Text color="textSecondary">{message}</Text>
      {notice}
      <TextField
        multiline
        label={t('operations.reason')}
        value={form.text}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={form.setText}
      />
      {children}
    </ModalSheet>
  );
}
