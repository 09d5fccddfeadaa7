import { useTranslation } from 'react-i18next';

import { useCheckIn } from '../../../hooks/driver/useCheckIn';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { CameraPermissionSheet } from '../onboarding/CameraPermissionSheet';
import { CaptureTips } from '../onboarding/CaptureTips';
import { PhotoFrame } from '../onboarding/PhotoFrame';
import { StepLayout } from '../onboarding/StepLayout';
import { PhotoActions } from './PhotoActions';

export function CheckInScreen() {
  const { t } = useTranslation();
  const photo = useCheckIn();
  const isOnline = useDriverProfile().data?.online;

  return (
    <StepLayout
      title={t('checkIn.title')}
      subtitle={t('checkIn.purpose')}
      footer={
        <PhotoActions
          photo={photo}
          captureLabel={t(isOnline ? 'checkIn.capture' : 'checkIn.captureAndGoOnline')}
          sendLabel={t('checkIn.send')}
        />
      }
    >
      <PhotoFrame uri={photo.uri} label={t('onboarding.parts.selfie.photo')} part="selfie" />
      <CaptureTips part="selfie" />
      <CameraPermissionSheet capture={photo.capture} message={t('checkIn.cameraDenied')} />
    </StepLayout>
  );
}
