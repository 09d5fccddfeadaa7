import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState, Logo, Screen } from '../../components/ui';
import { colors, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { EmergencyCallButton } from '../support/EmergencyCallButton';

/** Continues the splash screen while the session and the current ride load. */
export function LaunchScreen({ error, onRetry }) {
  const { t } = useTranslation();

  if (error) {
    return (
      <Screen headerContent={<Logo />} footer={<EmergencyCallButton />}>
        <ErrorState
          title={t('auth.launchFailed')}
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.splash}>
      <StatusBar style="light" />
      <Logo isInverse isLarge />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textInverse} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.accent,
  },
});
