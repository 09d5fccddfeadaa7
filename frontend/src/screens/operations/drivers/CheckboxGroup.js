import { StyleSheet, View } from 'react-native';

import { Checkbox, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

/** `selection` is the result of `useSelection`. `isGrid` sets short labels in two columns. */
export function CheckboxGroup({ title, keys, getLabel, selection, isGrid = false }) {
  return (
    <View>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <View style={isGrid && styles.grid}>
        {keys.map((key) => (
          <View key={key} style={isGrid && styles.cell}>
            {' '}
            <Checkbox
              label={getLabel(key)}
              value={selection.selectedKeys.includes(key)}
              onValueChange={(isSelected) => selection.setSelected(key, isSelected)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%' },
  title: { marginBottom: spacing.xs },
});
