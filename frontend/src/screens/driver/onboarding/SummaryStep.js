import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Notice, ProgressBar, Text, VehicleImage } from '../../../components/ui';
import { useDocumentPhotoUri, useDocumentUpload } from '../../../hooks/driver/useDocuments';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { colors, radii, sizes, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatPlate } from '../../../utils/format';
import { StepLayout } from './StepLayout';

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
          <UploadStatus upload={upload} />
          <Button
            label={t(upload.error ? 'common.retry' : 'onboarding.summary.send')}
            isLoading={upload.isSending}
            onPress={upload.sendDocuments}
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
            title={vehicle.model}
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

function UploadStatus({ upload: { isSending, isRetrying, progress, error } }) {
  const { t } = useTranslation();

  if (error) {
    const { part } = error.details ?? {};
    const message = part
      ? t('onboarding.upload.unreadable', { name: t(`onboarding.parts.${part}.name`) })
      : t('onboarding.upload.failed', { reason: getErrorMessage(error) });
    return <Notice tone="danger" message={message} />;
  }
  return (
    isSending && (
      <View style={styles.progress}>
        <Text variant="bodySmall" color="textSecondary">
          {t(isRetrying ? 'onboarding.upload.retrying' : 'onboarding.upload.sending', {
            percentage: Math.round(progress * 100),
          })}
        </Text>
        <ProgressBar progress={progress} label={t('onboarding.upload.label')} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.vehicleImageSmall,
    height: sizes.fieldCompact,
    borderRadius: radii.plate,
    backgroundColor: colors.surfaceMuted,
  },
  progress: { gap: spacing.sm },
});
