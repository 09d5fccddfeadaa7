import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, Text, TextField, Touchable } from '../../components/ui';
import { fieldStyles } from '../../components/ui/controls/fieldStyles';
import { useBottomPadding } from '../../components/ui/layout/useBottomPadding';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useConfig } from '../../hooks/common/useConfig';
import { usePhoneForm } from '../../hooks/session/useSignIn';
import { colors, radii, sizes, spacing } from '../../theme';
import { DEFAULT_COUNTRY_CODE, formatCallingCode } from '../../utils/phone';
import { EmergencyCallLink } from './EmergencyCallLink';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const isShortScreen = useIsShortScreen();
  const config = useConfig();
  const countryCode = route.params?.countryCode ?? DEFAULT_COUNTRY_CODE;
  const form = usePhoneForm({
    countryCode,
    onCodeSent: (sentCode) => navigation.navigate('SignInCode', sentCode),
  });
  const scrollViewRef = useRef(null);
  const phoneInputRef = useRef(null);

  // The phone keypad of iOS has no return key, so Send code must stay above it.
  function scrollToFocusedForm() {
    if (phoneInputRef.current?.isFocused()) {
      scrollViewRef.current.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedForm}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero cityName={config?.cityName} />
        <View style={[styles.sheet, { paddingBottom }]}>
          <Text variant={isShortScreen ? 'title' : 'display'}>{t('auth.welcome.title')}</Text>
          <Text color="textSecondary">{t('auth.welcome.subtitle')}</Text>
          <TextField
            ref={phoneInputRef}
            label={t('auth.welcome.phoneLabel')}
            leading={
              <CallingCodeButton
                countryCode={countryCode}
                onPress={() => navigation.navigate('Country', { countryCode })}
              />
            }
            placeholder={
              countryCode === DEFAULT_COUNTRY_CODE ? t('auth.welcome.phoneExample') : undefined
            }
            value={form.phoneText}
            onChangeText={form.changePhoneText}
            onSubmitEditing={form.submitPhone}
            error={form.errorMessage}
            inputMode="tel"
            autoComplete="tel"
            style={styles.field}
          />
          <Button
            label={t('auth.welcome.sendCode')}
            isLoading={form.isSending}
            onPress={form.submitPhone}
          />
          <View>
            <PrivacyLink onPress={() => navigation.navigate('Privacy')} />
            <EmergencyCallLink />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function CallingCodeButton({ countryCode, onPress }) {
  const { t } = useTranslation();
  const callingCode = formatCallingCode(countryCode);
  return (
    <Touchable
      aria-label={t('auth.welcome.countryLabel', { callingCode })}
      onPress={onPress}
      style={[fieldStyles.frame, styles.callingCode]}
    >
      <Text style={fieldStyles.text}>{callingCode}</Text>
      <Icon name="chevron-down" color="textSecondary" />
    </Touchable>
  );
}

function PrivacyLink({ onPress }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.privacyLink}>
      <Trans
        parent={Text}
        variant="caption"
        color="textMuted"
        align="center"
        i18nKey="auth.welcome.privacyLink"
        components={{ strong: <Text variant="captionStrong" /> }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  field: { marginTop: spacing.lg, marginBottom: spacing.sm },
  callingCode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  privacyLink: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.xs },
});
