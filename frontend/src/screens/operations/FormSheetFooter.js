import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components/ui';

/** The `footer` of a sheet with a form. `buttonProps` go to the button that submits it. */
export function FormSheetFooter({ errorMessage, onCancel, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button {...buttonProps} />
      <Button isCompact label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}
