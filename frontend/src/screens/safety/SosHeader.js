import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Text } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/format';

export function SosHeader({ raisedAt, isDelivered, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <StatusBar style="light" />
      <View style={styles.topRow}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        <View style={styles.startTime}>
          <Icon name="alarm-light" size={sizes.iconSmall} color="textInverse" />
          <Text variant="bodySmallStrong" color="textInverse">
            {t('safety.sos.started', { time: formatTime(raisedAt) })}
          </Text>
        </View>
      </View>
      <Text variant="display" color="textInverse">
        {t('safety.sos.title')}
      </Text>
      <Text color="textInverse" aria-live="polite">
        {t(isDelivered ? 'safety.sos.delivered' : 'safety.sos.undelivered')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.danger,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  startTime: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerStrong,
  },
});
