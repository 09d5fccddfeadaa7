import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';
import { colors, radii, spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';
import { formatTime, preventWrapping } from '../../utils/format';
import { getSosPhase } from '../../utils/safety/sharedTrip';

const APPEARANCE_BY_PHASE = {
  active: { icon: 'alarm-light', background: 'danger', foreground: 'textInverse' },
  markedSafe: { icon: 'shield-check', background: 'successSurface', foreground: 'textPrimary' },
  resolved: { icon: 'check-circle', background: 'surfaceMuted', foreground: 'textPrimary' },
};

function formatEventTime(time) {
  return time && (isToday(time) ? preventWrapping(formatTime(time)) : formatDateAndTime(time));
}

/** The state of the sharer's SOS, its times, and what the reader should do. */
export function SosSummary({ trip }) {
  const { t } = useTranslation();
  const { number } = useEmergencyCall();
  const phase = getSosPhase(trip);
  const { icon, background, foreground } = APPEARANCE_BY_PHASE[phase];
  const values = {
    number,
    sharer: trip.sharerName,
    raisedAt: formatEventTime(trip.sos.raisedAt),
    markedSafeAt: formatEventTime(trip.sos.markedSafeAt),
    resolvedAt: formatEventTime(trip.sos.resolvedAt),
  };
  const title = t(`sharing.sos.${phase}.title`, values);
  useAnnouncement(title);

  return (
    <View style={[styles.summary, { backgroundColor: colors[background] }]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={foreground} />
        <Text role="heading" variant="heading" color={foreground} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="bodySmall" color={foreground}>
        {t(`sharing.sos.${phase}.time`, values)}
      </Text>
      <Text variant="bodySmallStrong" color={foreground}>
        {t(`sharing.sos.${phase}.advice`, values)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.control },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
