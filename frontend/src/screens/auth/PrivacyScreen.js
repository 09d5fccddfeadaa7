import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Screen, Text } from '../../components';
import { spacing } from '../../theme';

const SECTIONS = [
  { key: 'account', icon: 'user' },
  { key: 'rides', icon: 'clock' },
  { key: 'location', icon: 'map-pin' },
  { key: 'drivers', icon: 'file-text' },
  { key: 'phone', icon: 'smartphone' },
];

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.privacy.title')} onBack={navigation.goBack}>
      {SECTIONS.map(({ key, icon }) => (
        <View key={key} style={styles.section}>
          <IconCircle name={icon} tone="accent" />
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {t(`auth.privacy.${key}.title`)}
            </Text>
            <Text color="textSecondary">{t(`auth.privacy.${key}.text`)}</Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
