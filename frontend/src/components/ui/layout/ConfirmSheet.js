import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Button } from '../controls/Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { ModalSheet } from './ModalSheet';

export function ConfirmSheet({
  isVisible,
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel,
  isLoading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
