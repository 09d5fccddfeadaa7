import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Text } from '../../components/ui';
import { getDevice } from '../../services/device';
import { sizes, spacing } from '../../theme';

const REASON_ICONS = {
  changed_plans: 'calendar',
  long_wait: 'clock',
  wrong_pickup: 'map-pin',
  different_driver: 'user-x',
  felt_unsafe: 'shield',
  vehicle_problem: 'tool',
  pickup_unreachable: 'slash',
  no_show: 'clock',
  other: 'more-horizontal',
};

/** A radio group with one row for each of `reasons`. */
export function CancellationReasons({ label, reasons, selectedReason, onSelect }) {
  const { haptics } = getDevice();

  function selectReason(reason) {
    haptics.playSelection();
    onSelect(reason);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="bodySmallStrong" color="textSecondary">
        {label}
      </Text>
      {reasons.map((reason) => (
        <ReasonRow
          key={reason}
          reason={reason}
          isSelected={reason === selectedReason}
          onPress={() => selectReason(reason)}
        />
      ))}
    </View>
  );
}

function ReasonRow({ reason, isSelected, onPress }) {
  const { t } = useTranslation();
  const title = t(`cancellation.reason.${reason}`);
  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      title={title}
      leading={<Icon name={REASON_ICONS[reason]} color={isSelected ? 'accent' : 'textSecondary'} />}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          color={isSelected ? 'accent' : 'borderInput'}
        />
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
