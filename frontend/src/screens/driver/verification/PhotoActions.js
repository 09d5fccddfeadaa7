import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components/ui';
import { getErrorMessage } from '../../../utils/errorMessage';
import { UploadProgress } from '../onboarding/UploadProgress';

/** The footer of a screen that sends one photo. `photo` comes from useCheckIn() or useRenewal(). */
export function PhotoActions({ photo, captureLabel, sendLabel }) {
  const { t } = useTranslation();
  const { uri, capture, upload, sendPhoto } = photo;
  const isUnreadable = upload.error?.code === 'invalid_image';
  const isSendable = Boolean(uri) && !isUnreadable;

  if (upload.isSending) {
    return <UploadProgress upload={upload} />;
  }
  return (
    <>
      {capture.hasFailed && <Notice tone="danger" message={t('onboarding.photo.failed')} />}
      {upload.error && (
        <Notice
          tone="danger"
          message={t(isUnreadable ? 'onboarding.upload.retake' : 'onboarding.upload.photoKept', {
            reason: getErrorMessage(upload.error),
          })}
        />
      )}
      {isSendable && (
        <Button
          label={upload.error ? t('common.retry') : sendLabel}
          disabled={capture.isCapturing}
          onPress={sendPhoto}
        />
      )}
      <Button
        icon="camera"
        variant={isSendable ? 'secondary' : 'primary'}
        label={uri ? t('onboarding.photo.retake') : captureLabel}
        isLoading={capture.isCapturing}
        onPress={capture.capturePhoto}
      />
    </>
  );
}
