import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { FramedInput } from './FramedInput';
import { Touchable } from './Touchable';

/** A text field with a send button. `form` is the result of useMessageForm. */
export function MessageComposer({ form, label, placeholder }) {
  const errorMessage = form.textError ?? form.sendError;

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.row}>
        <FramedInput
          multiline
          aria-label={label}
          placeholder={placeholder}
          value={form.text}
          onChangeText={form.setText}
          style={styles.input}
        />
        <SendButton
          isEmpty={!form.text.trim()}
          isSending={form.isSending}
          onPress={form.submitForm}
        />
      </View>
    </>
  );
}

function SendButton({ isEmpty, isSending, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('support.thread.send')}
      aria-busy={isSending}
      disabled={isEmpty || isSending}
      onPress={onPress}
      style={[styles.send, isEmpty && styles.disabledSend]}
    >
      {isSending ? (
        <ActivityIndicator aria-hidden color={colors.textInverse} />
      ) : (
        <Icon name="arrow-up" color={isEmpty ? 'textDisabled' : 'textInverse'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.fieldCompact,
    maxHeight: sizes.composerMaxHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  send: {
    width: sizes.fieldCompact,
    height: sizes.fieldCompact,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInverse,
  },
  disabledSend: { backgroundColor: colors.border },
});
