import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Notice, Text, TextField, VehicleImage } from '../../../components/ui';
import { useVehicleForm } from '../../../hooks/driver/useOnboarding';
import { getDevice } from '../../../services/device';
import { sizes, spacing } from '../../../theme';
import { MAX_MODEL_LENGTH } from '../../../utils/ride/vehicle';
import { VehicleColourPicker } from '../../ride/VehicleColourPicker';
import { StepLayout } from './StepLayout';

const RIDE_TYPES = ['auto', 'mini', 'sedan'];

export function VehicleStep({ onContinue }) {
  const { t } = useTranslation();
  const { vehicle, updateVehicle, getFieldError, submitVehicle } = useVehicleForm({
    onValid: onContinue,
    onInvalid: focusInvalidInput,
  });
  const colourError = getFieldError('colour');
  const modelInputRef = useRef(null);
  const plateInputRef = useRef(null);

  // On a short screen the inputs are below the visible area, and focus scrolls to them.
  function focusInvalidInput({ type, colour, model }) {
    if (type && colour) {
      (model ? plateInputRef : modelInputRef).current.focus();
    }
  }

  return (
    <StepLayout
      part="registration"
      title={t('onboarding.vehicle.title')}
      subtitle={t('onboarding.vehicle.subtitle')}
      footer={<Button label={t('common.continue')} onPress={submitVehicle} />}
    >
      <VehicleTypeField
        selectedType={vehicle.type}
        onSelect={(type) => updateVehicle({ type })}
        error={getFieldError('type')}
      />
      <View style={styles.field}>
        <Text variant="bodySmallStrong">{t('onboarding.vehicle.colour')}</Text>
        <VehicleColourPicker
          selectedColour={vehicle.colour}
          onSelect={(colour) => updateVehicle({ colour })}
        />
        {colourError && <Notice tone="danger" message={colourError} />}
      </View>
      <TextField
        ref={modelInputRef}
        label={t('onboarding.vehicle.model')}
        placeholder={t('onboarding.vehicle.modelExample')}
        value={vehicle.model}
        onChangeText={(model) => updateVehicle({ model })}
        error={getFieldError('model')}
        maxLength={MAX_MODEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => plateInputRef.current.focus()}
      />
      <TextField
        ref={plateInputRef}
        label={t('onboarding.vehicle.plate')}
        placeholder={t('onboarding.vehicle.plateExample')}
        value={vehicle.plate}
        onChangeText={(plate) => updateVehicle({ plate })}
        error={getFieldError('plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitVehicle}
      />
    </StepLayout>
  );
}

function VehicleTypeField({ selectedType, onSelect, error }) {
  const { t } = useTranslation();
  const { haptics } = getDevice();

  function selectType(type) {
    haptics.playSelection();
    onSelect(type);
  }

  return (
    <View style={styles.field}>
      <Text variant="bodySmallStrong">{t('onboarding.vehicle.type')}</Text>
      <View role="radiogroup" aria-label={t('onboarding.vehicle.type')} style={styles.options}>
        {RIDE_TYPES.map((type) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === selectedType}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
            style={styles.option}
          >
            <VehicleImage rideType={type} width={sizes.vehicleImageSmall} />
            <Text variant="label">{t(`common.rideType.${type}`)}</Text>
          </Card>
        ))}
      </View>
      {error && <Notice tone="danger" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
