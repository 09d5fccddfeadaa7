import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ConfirmSheet, Skeleton, Switch, Text } from '../../../components/ui';
import { useAvailability } from '../../../hooks/driver/useAvailability';
import { useIsOffline } from '../../../stores/connectionStore';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { LocationDisclosureSheet } from './LocationDisclosureSheet';

function getStatus({ online, isSelfieRequired, isServerUnreachable }) {
  if (!online) {
    return 'offline';
  }
  // Offers require a connection and a valid selfie, so the online state must not show without them.
  if (isServerUnreachable) {
    return 'reconnecting';
  }
  return isSelfieRequired ? 'selfieDue' : 'online';
}

/** `isCompact` omits the status text, which does not fit beside the button of an active SOS. */
export function AvailabilityToggle({ profile, isCompact }) {
  const { online, verification, isSelfieRequired } = profile;
  const { t } = useTranslation();
  const availability = useAvailability();
  const { permissionPrompt, isSaving } = availability;
  const status = getStatus({ online, isSelfieRequired, isServerUnreachable: useIsOffline() });

  return (
    <View style={styles.toggle}>
      <View style={[styles.dot, status === 'online' && styles.onlineDot]} />
      {!isCompact && (
        <Text
          adjustsFontSizeToFit
          numberOfLines={2}
          variant="heading"
          aria-live="polite"
          style={styles.status}
        >
          {t(`driver.availability.${status}`)}
        </Text>
      )}
      {isSaving && <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />}
      <Switch
        label={t('driver.availability.label')}
        value={online}
        disabled={verification !== 'approved' || isSaving}
        onValueChange={availability.setOnline}
      />
      {permissionPrompt === 'disclosure' && (
        <LocationDisclosureSheet
          isLoading={availability.isRequestingPermission}
          onContinue={availability.requestPermission}
          onClose={availability.closePermissionPrompt}
        />
      )}
      {permissionPrompt === 'services' && (
        <ConfirmSheet
          isVisible
          title={t('driver.locationOff.title')}
          message={t('driver.locationOff.message')}
          confirmLabel={t('driver.locationOff.turnOn')}
          cancelLabel={t('driver.permission.notNow')}
          onConfirm={availability.enableServices}
          onCancel={availability.closePermissionPrompt}
        />
      )}
      {permissionPrompt === 'settings' && (
        <ConfirmSheet
          isVisible
          title={t('driver.permission.settings.title')}
          message={t('driver.permission.settings.message')}
          confirmLabel={t('driver.permission.openSettings')}
          cancelLabel={t('driver.permission.notNow')}
          onConfirm={availability.continueInSettings}
          onCancel={availability.closePermissionPrompt}
        />
      )}
    </View>
  );
}

export function AvailabilityToggleSkeleton() {
  return (
    <View style={styles.toggle}>
      <Skeleton width="50%" />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  dot: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  onlineDot: { backgroundColor: colors.success },
  status: { flex: 1 },
});
