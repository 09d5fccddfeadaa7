import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Text } from '../../components/ui';
import { useSosTrigger } from '../../hooks/safety/useSosTrigger';
import { cancelSosConfirmation } from '../../stores/sosStore';
import { sizes, spacing } from '../../theme';
import { SafetySheet } from './SafetySheet';

export function SosConfirmationSheet({ rideId }) {
  const { t } = useTranslation();
  const { number, textedContactNames, raiseSos } = useSosTrigger(rideId);
  const message =
    textedContactNames.length > 0
      ? t('safety.confirm.messageWithContact', { number, name: textedContactNames.join(', ') })
      : t('safety.confirm.message', { number });

  const footer = (
    <>
      <Button
        variant="danger"
        isEmergency
        icon="alarm-light"
        label={t('safety.confirm.raise', { number })}
        onPress={raiseSos}
        style={styles.confirm}
      />
      <Button
        variant="secondary"
        label={t('safety.confirm.dismiss')}
        onPress={cancelSosConfirmation}
      />
    </>
  );

  return (
    <SafetySheet title={t('safety.confirm.title')} footer={footer} onClose={cancelSosConfirmation}>
      <Text color="textSecondary" style={styles.message}>
        {rideId ? `${message} ${t('safety.confirm.confidential')}` : message}
      </Text>
    </SafetySheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  confirm: { minHeight: sizes.emergencyControl },
});
