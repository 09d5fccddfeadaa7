import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice } from '../../components/ui';
import { CancellationReasons } from './CancellationReasons';

/**
 * Asks `userRole` for one of `reasons` and for a confirmation. `children` state the consequences,
 * and `confirmation` holds the props of the confirming button.
 */
export function CancellationSheet({
  userRole,
  title,
  reasons,
  selectedReason,
  onSelectReason,
  errorMessage,
  confirmation,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('cancellation.confirm')} {...confirmation} />
      <Button
        isCompact
        variant="text"
        label={t(`cancellation.${userRole}.keep`)}
        onPress={onClose}
      />
    </>
  );

  return (
    <ModalSheet isVisible title={title} footer={footer} onClose={onClose}>
      {children}
      <CancellationReasons
        label={t(`cancellation.${userRole}.reasonLabel`)}
        reasons={reasons}
        selectedReason={selectedReason}
        onSelect={onSelectReason}
      />
    </ModalSheet>
  );
}
