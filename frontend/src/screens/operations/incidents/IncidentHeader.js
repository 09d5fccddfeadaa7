import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text } from '../../../components/ui';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { colors, spacing } from '../../../theme';
import { formatElapsedTime } from '../../../utils/elapsedTime';
import { isActiveSos, PRIORITY } from '../../../utils/safety/incident';

function getBadgeAppearance({ priority, status }) {
  if (status === 'resolved') {
    return { tone: 'neutral', icon: 'check' };
  }
  return priority === PRIORITY.low
    ? { tone: 'accent', icon: 'clock' }
    : { tone: 'danger', icon: 'alert-triangle' };
}

/** The top of an incident's card: the cause and the age of its latest alarm. */
export function IncidentHeader({ incident }) {
  const { t } = useTranslation();
  const cause = t(`incidents.type.${incident.incidentType}`);
  const age = formatElapsedTime(incident.raisedAt, useServerNow());

  if (isActiveSos(incident)) {
    return (
      <View style={[styles.header, styles.sosHeader]}>
        <Icon name="alarm-light" color="textInverse" />
        <Text variant="label" color="textInverse" style={styles.sosCause}>
          {cause}
        </Text>
        <Text variant="bodySmallStrong" color="textInverse">
          {age}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Badge label={cause} style={styles.badge} {...getBadgeAppearance(incident)} />
      <Text variant="bodySmall" color="textSecondary" style={styles.age}>
        {age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  sosHeader: { backgroundColor: colors.danger },
  sosCause: { flex: 1 },
  age: { flexShrink: 0 },
  badge: { flexShrink: 1 },
});
