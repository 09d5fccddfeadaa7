import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text } from '../../../components';
import { spacing } from '../../../theme';

const APPEARANCES = {
  missing: { name: 'shield-check', tone: 'accent' },
  pending: { name: 'clock', tone: 'accent' },
  rejected: { name: 'alert-circle', tone: 'danger' },
};

/** Explains why she cannot go online. `verification` is null until she has sent her documents. */
export function VerificationStatus({ verification }) {
  const { t } = useTranslation();
  const status = verification ?? 'missing';
  return (
    <View style={styles.status}>
      <IconCircle {...APPEARANCES[status]} />
      <Text variant="title">{t(`driver.verification.${status}.title`)}</Text>
      <Text color="textSecondary">{t(`driver.verification.${status}.message`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm, paddingBottom: spacing.md } });
