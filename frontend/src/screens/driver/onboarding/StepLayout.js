import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Screen, StepProgress, Text } from '../../../components/ui';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { spacing } from '../../../theme';

/** The header shows the position of `part` in the draft, when the draft has several. */
export function StepLayout({ part, title, subtitle, footer, children }) {
  const navigation = useNavigation();
  const { parts } = useOnboardingStore();
  const hasProgress = parts.length > 1 && parts.includes(part);

  return (
    <Screen
      onBack={() => navigation.goBack()}
      headerContent={
        hasProgress ? (
          <StepProgress step={parts.indexOf(part) + 1} stepCount={parts.length} />
        ) : null
      }
      footer={footer}
    >
      <View style={styles.heading}>
        <Text variant="display">{title}</Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginTop: spacing.xs } });
