import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text, TextLink } from '../../../components';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { spacing } from '../../../theme';

/** Shown when the phone's position is unknown. `onRetry` requests it again. */
export function LocationNotice({ isPermissionDenied, onRetry }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();

  return (
    <Card isMuted style={styles.card}>
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {t('booking.home.locationUnavailable')}
      </Text>
      {isPermissionDenied ? (
        <TextLink label={t('booking.home.allowLocation')} onPress={openSettings} />
      ) : (
        <TextLink label={t('common.retry')} onPress={onRetry} />
      )}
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
