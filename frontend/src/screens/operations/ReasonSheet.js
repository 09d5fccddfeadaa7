import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, Text, TextField } from '../../components/ui';
import { useMessageForm } from '../../hooks/support/useMessageForm';

const MAX_REASON_LENGTH = 500;

/**
 * Asks for the reason of a decision and passes it to the mutation `action`. The text stays under
 * `draftKey` until the request succeeds, also when the sheet or its screen is closed.
 */
export function ReasonSheet({
  isVisible,
  title,
  message,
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
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <TextField
        multiline
        label={t('operations.reason')}
        value={form.text}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={form.setText}
      />
      {children}
      {form.sendError && <Notice tone="danger" message={form.sendError} />}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        disabled={!isComplete || form.text.trim() === ''}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalSheet>
  );
}
