import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/format';

export function SosHeader({ raisedAt, isDelivered, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const statusText = t(isDelivered ? 'safety.sos.delivered' : 'safety.sos.undelivered');
  useAnnouncement(statusText);

  const title = (
    <Text variant={isShortScreen ? 'title' : 'display'} color="textInverse" style={styles.title}>
      {t('safety.sos.title')}
    </Text>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <StatusBar style="light" />
      <View style={[styles.topRow, !isShortScreen && styles.tallTopRow]}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        {isShortScreen ? title : <StartTime raisedAt={raisedAt} />}
      </View>
      {!isShortScreen && title}
      <Text color="textInverse">{statusText}</Text>
    </View>
  );
}

function StartTime({ raisedAt }) {
  const { t } = useTranslation();
  return (
    <View style={styles.startTime}>
      <Icon name="alarm-light" size={sizes.iconSmall} color="textInverse" />
      <Text variant="bodySmallStrong" color="textInverse">
        {t('safety.sos.started', { time: formatTime(raisedAt) })}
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
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  tallTopRow: { justifyContent: 'space-between', marginBottom: spacing.lg },
  title: { flexShrink: 1 },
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
