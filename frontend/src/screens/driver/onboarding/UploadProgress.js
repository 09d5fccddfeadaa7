import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

/** `upload` is a result of usePhotoUpload(). */
export function UploadProgress({ upload: { isRetrying, progress } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <Text variant="bodySmall" color="textSecondary">
        {t(isRetrying ? 'onboarding.upload.retrying' : 'onboarding.upload.sending', {
          percentage: Math.round(progress * 100),
        })}
      </Text>
      <ProgressBar progress={progress} label={t('onboarding.upload.label')} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
