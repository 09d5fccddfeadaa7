import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text, TextLink } from '../../../components/ui';
import { useOpenSettings } from '../../../hooks/common/useExternalApps';
import { spacing } from '../../../theme';

/** Explains a `failure` of useCurrentPlace. `onRetry` requests the position again. */
export function LocationNotice({ failure, onEnableServices, onRetry }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();

  return (
    <Card isMuted style={styles.card}>
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {t(
          failure === 'servicesOff'
            ? 'booking.home.locationOff'
            : 'booking.home.locationUnavailable',
        )}
      </Text>
      {failure === 'permissionDenied' && (
        <TextLink label={t('booking.home.allowLocation')} onPress={openSettings} />
      )}
      {failure === 'servicesOff' && (
        <TextLink label={t('booking.home.turnOnLocation')} onPress={onEnableServices} />
      )}
      {failure === 'noFix' && <TextLink label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
