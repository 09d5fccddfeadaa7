import { StyleSheet, View } from 'react-native';

import { Checkbox, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

/** `selection` is the result of `useSelection`. */
export function CheckboxGroup({ title, keys, getLabel, selection }) {
  return (
    <View>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {keys.map((key) => (
        <Checkbox
          key={key}
          label={getLabel(key)}
          value={selection.selectedKeys.includes(key)}
          onValueChange={(isSelected) => selection.setSelected(key, isSelected)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.xs },
});
