import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { TextLink } from './controls/TextLink';
import { Notice } from './Notice';
import { tones } from './tones';

/** A tinted `Notice` with one link below its message. */
export function ActionNotice({ icon, tone, message, actionLabel, onAction, disabled }) {
  return (
    <View style={[styles.notice, { backgroundColor: colors[tones[tone].background] }]}>
      <Notice icon={icon} tone={tone} message={message} />
      <TextLink label={actionLabel} disabled={disabled} onPress={onAction} style={styles.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
  link: { marginLeft: sizes.iconSmall + spacing.sm },
});
