import { StyleSheet, View } from 'react-native';

import { Card, Icon, Notice, Text } from '../../components/ui';
import { getDevice } from '../../services/device';
import { spacing } from '../../theme';

/** A radio group in two columns. `icons` maps each value to its icon, in display order. */
export function ChoiceGrid({ label, icons, getLabel, selectedValue, onSelect, error }) {
  const { haptics } = getDevice();

  function selectValue(value) {
    haptics.playSelection();
    onSelect(value);
  }

  return (
    <View style={styles.field}>
      <Text variant="bodySmallStrong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.entries(icons).map(([value, icon]) => (
          <Card
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={value === selectedValue}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
            style={styles.choice}
          >
            <Icon name={icon} color={value === selectedValue ? 'accent' : 'textSecondary'} />
            <Text variant="label" align="center">
              {getLabel(value)}
            </Text>
          </Card>
        ))}
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
