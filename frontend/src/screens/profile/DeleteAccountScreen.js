import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ConfirmSheet,
  IconParagraph,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { useAccountDeletion } from '../../hooks/profile/useAccountDeletion';
import { useUser } from '../../stores/sessionStore';
import { colors, spacing } from '../../theme';
import { UnsettledBalanceNotice } from './UnsettledBalanceNotice';

const CONSEQUENCES = [
  { key: 'ends', icon: 'user-x' },
  { key: 'erased', icon: 'trash-2' },
  { key: 'kept', icon: 'clock' },
  { key: 'signUp', icon: 'rotate-ccw' },
];

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  const isDriver = useUser()?.role === 'driver';
  const isBlocked = deletion.blockers.length > 0;

  return (
    <Screen
      title={t('profile.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.delete')}
          disabled={isBlocked}
          isLoading={deletion.isChecking}
          onPress={deletion.openConfirmation}
        />
      }
    >
      {isBlocked && (
        <Card style={styles.blockers}>
          <Text variant="heading">{t('profile.deletion.blockedTitle')}</Text>
          {deletion.blockers.map((blocker) => (
            <Notice
              key={blocker}
              tone="danger"
              message={t(`profile.deletion.blocker.${blocker}`)}
            />
          ))}
          {deletion.blockers.includes('open_fee') && (
            <Button
              isCompact
              variant="secondary"
              label={t('payment.seeFees')}
              onPress={() => navigation.navigate('Fees')}
            />
          )}
        </Card>
      )}
      {isDriver && <UnsettledBalanceNotice />}
      {CONSEQUENCES.map(({ key, icon }) => (
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`profile.deletion.${key}.title`)}
          text={t(`profile.deletion.${key}.text`)}
        />
      ))}
      <ConfirmSheet
        isVisible={deletion.isConfirming}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        errorMessage={deletion.deleteError}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.keep')}
        isLoading={deletion.isDeleting}
        onConfirm={deletion.confirmDeletion}
        onCancel={deletion.closeConfirmation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blockers: {
    gap: spacing.sm,
    borderColor: colors.dangerSurface,
    backgroundColor: colors.dangerSurface,
  },
});
