import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Pill } from './Pill';

/** A row of pills of which one is selected. `getLabel` returns the text of one of `filters`. */
export function FilterPills({ filters, selectedFilter, getLabel, onSelect }) {
  return (
    <View style={styles.filters}>
      {filters.map((filter) => (
        <Pill
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xs },
});
