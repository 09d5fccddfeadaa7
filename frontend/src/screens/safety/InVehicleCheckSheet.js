import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Plate } from '../../components/ride/Plate';
import { Button } from '../../components/ui';
import { useInVehicleAnswer } from '../../hooks/safety/useSafetyCheck';
import { spacing } from '../../theme';
import { buildGuestOptions } from '../../utils/ride/guest';
import { CheckSheet } from './CheckSheet';
import { NeedHelpButton } from './NeedHelpButton';

/** Asks whether the passenger is in the vehicle that left the pickup without the ride code. */
export function InVehicleCheckSheet({ check }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(check.guestName);
  const { pendingAnswer, errorMessage, sendAnswer } = useInVehicleAnswer(check);

  function renderAnswer(label, isInVehicle) {
    return (
      <Button
        variant="secondary"
        label={label}
        isLoading={pendingAnswer === isInVehicle}
        disabled={pendingAnswer === !isInVehicle}
        onPress={() => sendAnswer(isInVehicle)}
        style={styles.answer}
      />
    );
  }

  const actions = (
    <>
      <View style={styles.row}>
        {renderAnswer(t('safety.check.vehicle.yes', guestOptions), true)}
        {renderAnswer(t('safety.check.vehicle.no', guestOptions), false)}
      </View>
      <NeedHelpButton rideId={check.rideId} guestName={check.guestName} />
    </>
  );

  return (
    <CheckSheet
      check={check}
      title={t('safety.check.vehicle.title', guestOptions)}
      errorMessage={errorMessage}
      actions={actions}
    >
      <View style={styles.row}>
        <Plate plate={check.plate} />
      </View>
    </CheckSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  answer: { flex: 1, paddingHorizontal: spacing.sm },
});
