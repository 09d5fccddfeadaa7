import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, TextLink } from '../../components';
import { tones } from '../../components/tones';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { colors, radii, sizes, spacing } from '../../theme';

/** A problem that she can fix only in the phone's Settings. */
export function SettingsWarning({ icon, tone, message }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <View style={[styles.warning, { backgroundColor: colors[tones[tone].background] }]}>
      <Notice icon={icon} tone={tone} message={message} />
      <TextLink
        label={t('driver.permission.openSettings')}
        onPress={openSettings}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingTop: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
  link: { marginLeft: sizes.iconSmall + spacing.sm },
});
