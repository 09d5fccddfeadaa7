import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Notice, TextField } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatValidUntil } from '../../../utils/validUntil';

// Each platform's digit keypad that has a slash.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

/**
 * `field` is the result of `useValidUntilField`. The parsed date is shown with its month's name,
 * which exposes a swapped day and month.
 */
export function ValidUntilField({ label, field }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        placeholder={t('review.validity.placeholder')}
        keyboardType={KEYBOARD_TYPE}
        autoCorrect={false}
        value={field.text}
        error={field.errorMessage}
        onChangeText={field.changeText}
        onBlur={field.validateField}
      />
      {field.date && (
        <Notice tone="accent" icon="calendar" message={formatValidUntil(field.date)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
