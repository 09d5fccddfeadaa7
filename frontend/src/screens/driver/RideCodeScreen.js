import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CodeInput, Notice, Screen, Text } from '../../components';
import { RIDE_CODE_LENGTH, useRideCodeForm } from '../../hooks/useRideCodeForm';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { SosButton } from '../safety/SosButton';
import { NoWomanTravellerButton } from './ride/NoWomanTravellerButton';
import { PassengerRow } from './ride/PassengerRow';
import { SecondaryActions } from './ride/SecondaryActions';

export function RideCodeScreen({ ride }) {
  const { t } = useTranslation();
  const form = useRideCodeForm(ride);
  const isLocked = form.lockSeconds > 0;

  return (
    <Screen
      title={t('driver.code.title')}
      headerRight={<SosButton rideId={ride.id} />}
      footer={
        <>
          <Button
            label={t('driver.code.start')}
            trailingLabel={isLocked ? formatCountdown(form.lockSeconds) : undefined}
            disabled={!form.canSubmit}
            isLoading={form.isSubmitting}
            onPress={form.submitCode}
          />
          <NoWomanTravellerButton ride={ride} />
        </>
      }
    >
      <Card style={styles.passenger}>
        <PassengerRow ride={ride} />
      </Card>
      <View style={styles.instructions}>
        <Text variant="title">{t('driver.code.prompt')}</Text>
        <Text color="textSecondary">{t('driver.code.hint', { count: RIDE_CODE_LENGTH })}</Text>
      </View>
      <CodeInput
        isLarge
        autoFocus={!isLocked}
        label={t('driver.code.label')}
        length={RIDE_CODE_LENGTH}
        value={form.code}
        onChangeText={form.changeCode}
        readOnly={isLocked}
        error={form.errorMessage}
      />
      {isLocked && <Notice tone="danger" icon="lock" message={t('driver.code.locked')} />}
      <SecondaryActions ride={ride} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  passenger: { paddingVertical: spacing.xs },
  instructions: { gap: spacing.xs, marginTop: spacing.xs },
});
