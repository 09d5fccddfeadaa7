import { Trans, useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, CodeInput, Icon, Text, TextLink } from '../../components/ui';
import { SIGN_IN_CODE_LENGTH, useSignInCodeForm } from '../../hooks/session/useSignIn';
import { sizes, spacing } from '../../theme';
import { formatCountdown } from '../../utils/format';
import { formatPhone } from '../../utils/phone';
import { SignInStep } from './SignInStep';

const SMS_AUTOFILL_HINT = Platform.select({ android: 'sms-otp', default: 'one-time-code' });
const EMPHASIS = { strong: <Text variant="label" /> };

export function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSignInCodeForm(route.params);
  const phone = formatPhone(route.params.phone);

  return (
    <SignInStep
      step={2}
      title={t('auth.code.title')}
      subtitle={
        <Trans
          parent={Text}
          color="textSecondary"
          i18nKey={form.wasSent ? 'auth.code.sentTo' : 'auth.code.notSentTo'}
          values={{ phone }}
          components={EMPHASIS}
        />
      }
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.code.verify')}
          disabled={!form.isComplete}
          isLoading={form.isVerifying}
          onPress={form.verifyCode}
        />
      }
    >
      <CodeInput
        label={t('auth.code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={form.code}
        onChangeText={form.changeCode}
        error={form.errorMessage}
        autoComplete={SMS_AUTOFILL_HINT}
        autoFocus
      />
      <View style={styles.actions}>
        {form.resendDelayS > 0 ? (
          <ResendCountdown remainingS={form.resendDelayS} />
        ) : (
          <TextLink
            label={t('auth.code.resend')}
            disabled={form.isResending}
            onPress={form.resendCode}
          />
        )}
        <TextLink label={t('auth.code.changeNumber')} onPress={() => navigation.goBack()} />
      </View>
    </SignInStep>
  );
}

function ResendCountdown({ remainingS }) {
  const countdown = formatCountdown(remainingS);
  return (
    <View style={styles.countdown}>
      <Icon name="clock" size={sizes.iconSmall} color="textSecondary" />
      <Trans
        parent={Text}
        color="textSecondary"
        i18nKey="auth.code.resendIn"
        values={{ countdown }}
        components={EMPHASIS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
