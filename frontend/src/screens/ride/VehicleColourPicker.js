import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/ui';
import { getDevice } from '../../services/device';
import { spacing } from '../../theme';

const VEHICLE_COLOURS = [
  'white',
  'silver',
  'grey',
  'black',
  'red',
  'blue',
  'green',
  'yellow',
  'brown',
  'other',
];

export function VehicleColourPicker({ selectedColour, onSelect }) {
  const { t } = useTranslation();

  function selectColour(colour) {
    getDevice().haptics.playSelection();
    onSelect(colour);
  }

  return (
    <View role="radiogroup" aria-label={t('onboarding.vehicle.colour')} style={styles.options}>
      {VEHICLE_COLOURS.map((colour) => (
        <Pill
          key={colour}
          role="radio"
          aria-checked={colour === selectedColour}
          isSelected={colour === selectedColour}
          label={t(`common.vehicleColour.${colour}`)}
          onPress={() => selectColour(colour)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
