import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet, Notice, Text, TextField } from '../../components/ui';
import { useHardwareBack } from '../../components/ui/layout/useHardwareBack';
import { useRegistrationForm } from '../../hooks/session/useRegistrationForm';
import { signOut, useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { RoleOption } from './RoleOption';
import { SignInStep } from './SignInStep';

const ROLES = ['passenger', 'driver'];

export function RegistrationScreen() {
  const { t } = useTranslation();
  const { isSigningOut } = useSessionStore();
  const form = useRegistrationForm();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);

  function openExitConfirmation() {
    Keyboard.dismiss();
    setIsConfirmingExit(true);
  }

  useHardwareBack(openExitConfirmation);

  return (
    <SignInStep
      step={3}
      title={t('auth.registration.title')}
      subtitle={t(`auth.registration.subtitle.${form.role}`)}
      onBack={openExitConfirmation}
      footer={
        <>
          {form.saveError && <Notice tone="danger" message={form.saveError} />}
          <Button
            label={t('common.continue')}
            isLoading={form.isSaving}
            onPress={form.submitRegistration}
          />
        </>
      }
    >
      <TextField
        label={t('auth.registration.nameLabel')}
        value={form.nameText}
        onChangeText={form.setNameText}
        error={form.nameError}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View role="radiogroup" aria-label={t('auth.registration.roleLabel')} style={styles.roles}>
        <Text variant="bodySmallStrong">{t('auth.registration.roleLabel')}</Text>
        {ROLES.map((role) => (
          <RoleOption
            key={role}
            userRole={role}
            isSelected={role === form.role}
            onPress={() => form.selectRole(role)}
          />
        ))}
      </View>
      <Notice icon="shield-check" message={t('auth.registration.womanTravellerRule')} />
      <ConfirmSheet
        isVisible={isConfirmingExit}
        title={t('auth.registration.leave.title')}
        message={t('auth.registration.leave.message')}
        confirmLabel={t('auth.registration.leave.confirm')}
        cancelLabel={t('auth.registration.leave.cancel')}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  roles: { gap: spacing.md, marginTop: spacing.sm },
});
