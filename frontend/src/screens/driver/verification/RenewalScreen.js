import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useRenewal } from '../../../hooks/driver/useDocuments';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { buildDocumentNotice } from '../../../utils/documentStatus';
import { CameraPermissionSheet } from '../onboarding/CameraPermissionSheet';
import { CaptureTips } from '../onboarding/CaptureTips';
import { PhotoFrame } from '../onboarding/PhotoFrame';
import { StepLayout } from '../onboarding/StepLayout';
import { PhotoActions } from './PhotoActions';

export function RenewalScreen({ route }) {
  const { t } = useTranslation();
  const { document } = route.params;
  const photo = useRenewal(document);
  const record = useDriverProfile().data?.documents.find((item) => item.document === document);

  return (
    <StepLayout
      title={t(`renewal.documents.${document}`)}
      subtitle={t(photo.uri ? 'onboarding.photo.review' : 'renewal.instruction')}
      footer={
        <PhotoActions
          photo={photo}
          captureLabel={t('onboarding.photo.capture')}
          sendLabel={t('onboarding.summary.send')}
        />
      }
    >
      {record?.renewal && !photo.uri && <Notice {...buildDocumentNotice(record)} />}
      <PhotoFrame uri={photo.uri} label={t('renewal.photo')} part={document} />
      <CaptureTips part={document} texts={{ detail: t('renewal.dateTip') }} />
      <CameraPermissionSheet capture={photo.capture} message={t('onboarding.permission.message')} />
    </StepLayout>
  );
}
