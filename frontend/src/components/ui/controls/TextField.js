import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { fieldStyles } from './fieldStyles';
import { FramedInput } from './FramedInput';

/** `leading` is an element on the input's row, such as a country code button. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="bodySmallStrong">{label}</Text>}
      <View style={styles.row}>
        {leading}
        <FramedInput
          aria-label={label}
          multiline={multiline}
          // The field grows instead of scrolling, which iOS requires to keep it above the keyboard.
          scrollEnabled={false}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && styles.multiline,
            isFocused && fieldStyles.active,
            error && fieldStyles.invalid,
          ]}
          {...inputProps}
        />
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1, minWidth: 0, minHeight: sizes.control, paddingHorizontal: spacing.lg },
  multiline: {
    minHeight: sizes.fieldMultiline,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
});
