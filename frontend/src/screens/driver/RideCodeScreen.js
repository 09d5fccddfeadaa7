import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CodeInput, Notice, Screen, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { RIDE_CODE_LENGTH, useRideCodeForm } from '../../hooks/driver/useTripSteps';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { SosButton } from '../safety/SosButton';
import { BookedTimeNotice } from './ride/BookedTimeNotice';
import { NoWomanTravellerButton } from './ride/NoWomanTravellerButton';
import { PassengerRow } from './ride/PassengerRow';
import { SecondaryActions } from './ride/SecondaryActions';
import { TrackingNotice } from './TrackingNotice';

/** On a short screen the code comes first: the keypad leaves room for only it and Start trip. */
export function RideCodeScreen({ ride }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const form = useRideCodeForm(ride);
  const noWomanTravellerButton = <NoWomanTravellerButton ride={ride} />;
  const passengerCard = (
    <Card style={styles.passenger}>
      <PassengerRow ride={ride} />
      {ride.pickupAt && <BookedTimeNotice pickupAt={ride.pickupAt} />}
    </Card>
  );

  return (
    <Screen
      title={t('driver.code.title')}
      headerRight={<SosButton rideId={ride.id} />}
      contentStyle={isShortScreen && styles.shortContent}
      footer={
        <>
          <Button
            label={t('driver.code.start')}
            trailingLabel={form.isLocked ? formatCountdown(form.lockSeconds) : undefined}
            disabled={!form.canSubmit}
            isLoading={form.isSubmitting}
            onPress={form.submitCode}
          />
          {!isShortScreen && noWomanTravellerButton}
        </>
      }
    >
      {!isShortScreen && passengerCard}
      <CodeField form={form} isCompact={isShortScreen} />
      {isShortScreen && passengerCard}
      {isShortScreen && noWomanTravellerButton}
      <SecondaryActions ride={ride} />
      <TrackingNotice />
    </Screen>
  );
}

function CodeField({ form, isCompact }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.instructions}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {t('driver.code.prompt')}
        </Text>
        {!isCompact && (
          <Text color="textSecondary">{t('driver.code.hint', { count: RIDE_CODE_LENGTH })}</Text>
        )}
      </View>
      <CodeInput
        isLarge
        autoFocus={!form.isLocked}
        label={t('driver.code.label')}
        length={RIDE_CODE_LENGTH}
        value={form.code}
        onChangeText={form.changeCode}
        readOnly={form.isLocked}
        error={form.errorMessage}
      />
      {form.isLocked && <Notice tone="danger" icon="lock" message={t('driver.code.locked')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shortContent: { gap: spacing.md, paddingBottom: 0 },
  passenger: { gap: spacing.sm, padding: spacing.md },
  field: { gap: spacing.md },
  instructions: { gap: spacing.xs },
});
