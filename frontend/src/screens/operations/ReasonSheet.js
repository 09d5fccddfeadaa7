import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, Text, TextField } from '../../components';
import { getErrorMessage } from '../../utils/errorMessage';

const MAX_REASON_LENGTH = 500;

/**
 * Asks for the reason of a decision and passes it to the mutation `action`. The text stays when
 * the request fails or the sheet is closed.
 */
export function ReasonSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  isComplete = true,
  action,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');

  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <TextField
        multiline
        label={t('operations.reason')}
        value={reason}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={setReason}
      />
      {action.error && <Notice tone="danger" message={getErrorMessage(action.error)} />}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        disabled={!isComplete || reason.trim() === ''}
        isLoading={action.isPending}
        onPress={() => action.mutate(reason.trim(), { onSuccess: () => setReason('') })}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </ModalSheet>
  );
}
