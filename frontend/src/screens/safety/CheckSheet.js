import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CountdownRing, Notice, Text } from '../../components/ui';
import { useRepeatingAlert } from '../../hooks/common/useRepeatingAlert';
import { useCountdown } from '../../hooks/common/useServerClock';
import { dismissSafetyCheck } from '../../stores/safetyCheckStore';
import { spacing } from '../../theme';
import { buildGuestOptions } from '../../utils/ride/guest';
import { SafetySheet } from './SafetySheet';

const ALERT_INTERVAL_MS = 5000;

/**
 * The frame of every safety check: its reason, its deadline and a repeating haptic alert.
 *
 * @param {object} props
 * @param {import('../../services/api/apiTypes').components['schemas']['SafetyCheckView']} props.check
 */
export function CheckSheet({ check, title, errorMessage, actions, children }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(check.guestName);
  const remainingSeconds = useCountdown(check.expiresAt);
  const totalSeconds = (Date.parse(check.expiresAt) - Date.parse(check.createdAt)) / 1000;
  useRepeatingAlert({ intervalMs: ALERT_INTERVAL_MS });

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {actions}
    </>
  );

  return (
    <SafetySheet title={title} footer={footer} onClose={() => dismissSafetyCheck(check.id)}>
      {children}
      <View style={styles.reason}>
        <Text color="textSecondary" style={styles.reasonText}>
          {t(`safety.check.reason.${check.trigger}`, guestOptions)}
        </Text>
        {remainingSeconds > 0 && (
          <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={totalSeconds} />
        )}
      </View>
      <Card isMuted>
        <Notice
          icon="shield-check"
          message={t(
            remainingSeconds > 0 ? 'safety.check.consequence' : 'safety.check.expired',
            guestOptions,
          )}
        />
      </Card>
    </SafetySheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  reasonText: { flex: 1 },
});
