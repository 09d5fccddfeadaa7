import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '../../../components/ui';
import { useDocumentCapture, useDocumentPhotoUri } from '../../../hooks/driver/useDocuments';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { CameraPermissionSheet } from './CameraPermissionSheet';
import { CaptureTips } from './CaptureTips';
import { PhotoFrame } from './PhotoFrame';
import { StepLayout } from './StepLayout';

export function PhotoStep({ part, onContinue }) {
  const { t } = useTranslation();
  const uri = useDocumentPhotoUri(part);
  const capture = useDocumentCapture(part);

  return (
    <StepLayout
      part={part}
      title={t(`onboarding.parts.${part}.title`)}
      subtitle={t(uri ? 'onboarding.photo.review' : `onboarding.parts.${part}.instruction`)}
      footer={
        <>
          {capture.hasFailed && <Notice tone="danger" message={t('onboarding.photo.failed')} />}
          {uri && (
            <Button
              label={t('onboarding.photo.accept')}
              disabled={capture.isCapturing}
              onPress={onContinue}
            />
          )}
          <Button
            icon="camera"
            variant={uri ? 'secondary' : 'primary'}
            label={t(uri ? 'onboarding.photo.retake' : 'onboarding.photo.capture')}
            isLoading={capture.isCapturing}
            onPress={capture.capturePhoto}
          />
        </>
      }
    >
      <PhotoFrame uri={uri} label={t(`onboarding.parts.${part}.photo`)} part={part} />
      <CaptureTips part={part} />
      <RemainingParts part={part} />
      <CameraPermissionSheet capture={capture} message={t('onboarding.permission.message')} />
    </StepLayout>
  );
}

function RemainingParts({ part }) {
  const { t } = useTranslation();
  const { parts } = useOnboardingStore();
  const names = parts
    .slice(parts.indexOf(part) + 1)
    .map((nextPart) => t(`onboarding.parts.${nextPart}.name`));

  return (
    names.length > 0 && (
      <Text variant="caption" color="textMuted">
        {t('onboarding.photo.next', { names: names.join(', ') })}
      </Text>
    )
  );
}
