import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, MAX_FIXED_FONT_SCALE, sizes, spacing } from '../../../theme';
import { extractDigits } from '../../../utils/digits';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { fieldStyles } from './fieldStyles';

/**
 * One transparent input covers the cells, so paste, SMS autofill and screen readers see a single
 * field. `onChangeText` receives at most `length` ASCII digits.
 */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  error,
  isLarge = false,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <CodeCell
              key={index}
              digit={value[index]}
              isActive={index === activeIndex}
              isInvalid={Boolean(error)}
              isLarge={isLarge}
            />
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(extractDigits(text).slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
    </View>
  );
}

function CodeCell({ digit, isActive, isInvalid, isLarge }) {
  return (
    <View
      style={[
        fieldStyles.frame,
        styles.cell,
        isLarge && styles.largeCell,
        isActive && fieldStyles.active,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {digit && (
        <Text variant="code" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {digit}
        </Text>
      )}
      {isActive && !digit && <View style={styles.caret} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, height: sizes.codeCell, alignItems: 'center', justifyContent: 'center' },
  largeCell: { height: sizes.codeCellLarge },
  caret: { width: sizes.borderSelected, height: sizes.iconLarge, backgroundColor: colors.accent },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
});
