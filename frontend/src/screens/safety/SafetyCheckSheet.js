import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CountdownRing, Notice, Text } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { useSafetyCheck } from '../../hooks/useSafetyCheck';
import { useSosTrigger } from '../../hooks/useSosTrigger';
import { ShareTripButton } from '../../screens/shared/ShareTripButton';
import { spacing } from '../../theme';
import { SafetySheet } from './SafetySheet';

/**
 * @param {object} props
 * @param {import('../../services/apiTypes').components['schemas']['SafetyCheckView']} props.check
 * @param {() => void} props.onDismiss
 */
export function SafetyCheckSheet({ check, onDismiss }) {
  const { t } = useTranslation();
  const { isAnswering, errorMessage, answerOkay } = useSafetyCheck(check);
  const { raiseSos } = useSosTrigger(check.rideId);
  const remainingSeconds = useCountdown(check.expiresAt);
  const totalSeconds = (Date.parse(check.expiresAt) - Date.parse(check.createdAt)) / 1000;
  const question = check.trigger === 'reached_safely' ? 'arrival' : 'wellbeing';

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t(`safety.check.${question}.answer`)}
        isLoading={isAnswering}
        onPress={answerOkay}
      />
      <Button
        variant="danger"
        icon="alarm-light"
        label={t('safety.check.needHelp')}
        onPress={raiseSos}
      />
      {question === 'wellbeing' && (
        <ShareTripButton isCompact variant="text" rideId={check.rideId} />
      )}
    </>
  );

  return (
    <SafetySheet title={t(`safety.check.${question}.title`)} footer={footer} onClose={onDismiss}>
      <View style={styles.reason}>
        <Text color="textSecondary" style={styles.reasonText}>
          {t(`safety.check.reason.${check.trigger}`)}
        </Text>
        {remainingSeconds > 0 && (
          <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={totalSeconds} />
        )}
      </View>
      <Card isMuted>
        <Notice
          icon="shield-check"
          message={t(remainingSeconds > 0 ? 'safety.check.consequence' : 'safety.check.expired')}
        />
      </Card>
    </SafetySheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  reasonText: { flex: 1 },
});
