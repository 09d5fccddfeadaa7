import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ui';

/** `capture` is a result of useDocumentCapture(). */
export function CameraPermissionSheet({ capture, message }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={capture.isPermissionDenied}
      title={t('onboarding.permission.title')}
      message={message}
      confirmLabel={t('driver.permission.openSettings')}
      cancelLabel={t('driver.permission.notNow')}
      onConfirm={capture.continueInSettings}
      onCancel={capture.closePermissionPrompt}
    />
  );
}
