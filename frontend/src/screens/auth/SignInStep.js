import { StyleSheet, View } from 'react-native';

import { Screen, StepProgress, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { EmergencyCallLink } from './EmergencyCallLink';

const STEP_COUNT = 3;

/** The layout of the sign-in steps that follow the phone number. */
export function SignInStep({ step, title, subtitle, onBack, footer, children }) {
  return (
    <Screen
      onBack={onBack}
      headerContent={<StepProgress step={step} stepCount={STEP_COUNT} />}
      footer={footer}
    >
      <View style={styles.introduction}>
        <Text variant="display">{title}</Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
      <EmergencyCallLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginVertical: spacing.sm },
});
