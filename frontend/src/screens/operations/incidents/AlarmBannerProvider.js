import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import { BannerContext } from '../../../components/ui/layout/BannerContext';
import { useWorkload } from '../../../hooks/operations/useOperationsQueries';
import { colors, radii, sizes, spacing } from '../../../theme';
import { isUnacknowledgedUrgent } from '../../../utils/safety/incident';

// Each screen inside 'Tabs' has a provider of its own, and so have an incident's screens.
const ROUTES_WITHOUT_BANNER = ['Tabs', 'Alerts', 'Incident', 'IncidentMap'];

/**
 * Links the screen `routeName` to Alerts while the alarm sounds for another incident than
 * `shownIncident`. The offline banner has priority.
 */
export function AlarmBannerProvider({ routeName, shownIncident, children }) {
  const offlineBanner = useContext(BannerContext);
  const shownCount = shownIncident && isUnacknowledgedUrgent(shownIncident) ? 1 : 0;
  const incidentCount = (useWorkload()?.untakenUrgentIncidentCount ?? 0) - shownCount;
  const isVisible = incidentCount > 0 && !ROUTES_WITHOUT_BANNER.includes(routeName);
  const alarmBanner = isVisible ? <AlarmBanner incidentCount={incidentCount} /> : null;

  return <BannerContext value={offlineBanner ?? alarmBanner}>{children}</BannerContext>;
}

function AlarmBanner({ incidentCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true })}
      style={styles.banner}
    >
      <Icon name="alarm-light" color="textInverse" />
      <Text aria-live="assertive" variant="label" color="textInverse" style={styles.message}>
        {t('incidents.alarm.message', { count: incidentCount })}
      </Text>
      <Icon name="chevron-right" color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.compact,
    backgroundColor: colors.danger,
  },
  message: { flex: 1 },
});
