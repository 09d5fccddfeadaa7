import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Notice, VehicleImage } from '../../../components/ui';
import { useDocumentPhotoUri, useDocumentUpload } from '../../../hooks/driver/useDocuments';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { colors, radii, sizes } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatPlate, formatVehicle } from '../../../utils/format';
import { StepLayout } from './StepLayout';
import { UploadProgress } from './UploadProgress';

export function SummaryStep({ onEditStep }) {
  const { t } = useTranslation();
  const { parts, vehicle } = useOnboardingStore();
  const isApproved = useDriverProfile().data?.verification === 'approved';
  const upload = useDocumentUpload();

  return (
    <StepLayout
      title={t('onboarding.summary.title')}
      subtitle={t(isApproved ? 'onboarding.summary.goesOffline' : 'onboarding.summary.subtitle')}
      footer={
        <>
          {upload.error && <UploadError error={upload.error} />}
          {upload.isSending && <UploadProgress upload={upload} />}
          <Button
            label={t(upload.error ? 'common.retry' : 'onboarding.summary.send')}
            isLoading={upload.isSending}
            onPress={() => upload.startUpload()}
          />
        </>
      }
    >
      <View>
        {parts.map((part) => (
          <PhotoRow
            key={part}
            part={part}
            disabled={upload.isSending}
            onPress={() => onEditStep(part)}
          />
        ))}
        {parts.includes('registration') && (
          <ListRow
            leading={<VehicleImage rideType={vehicle.type} width={sizes.vehicleImageSmall} />}
            title={formatVehicle(vehicle.model, vehicle.colour)}
            subtitle={`${t(`common.rideType.${vehicle.type}`)} · ${formatPlate(vehicle.plate)}`}
            disabled={upload.isSending}
            onPress={() => onEditStep('vehicle')}
          />
        )}
      </View>
      <Notice icon="lock" message={t('onboarding.summary.privacy')} />
    </StepLayout>
  );
}

function PhotoRow({ part, ...rowProps }) {
  const { t } = useTranslation();
  const uri = useDocumentPhotoUri(part);
  return (
    <ListRow
      leading={<Image alt="" source={{ uri }} cachePolicy="none" style={styles.thumbnail} />}
      title={t(`onboarding.parts.${part}.name`)}
      {...rowProps}
    />
  );
}

function UploadError({ error }) {
  const { t } = useTranslation();
  const { part } = error.details ?? {};
  const message = part
    ? t('onboarding.upload.unreadable', { name: t(`onboarding.parts.${part}.name`) })
    : t('onboarding.upload.failed', { reason: getErrorMessage(error) });
  return <Notice tone="danger" message={message} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.vehicleImageSmall,
    height: sizes.fieldCompact,
    borderRadius: radii.plate,
    backgroundColor: colors.surfaceMuted,
  },
});
