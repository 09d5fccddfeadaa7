import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, ConfirmSheet, Divider, ListRow, Screen, Text } from '../../components';
import { useSession } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { formatMonth } from '../../utils/format';
import { formatPhone } from '../../utils/phone';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { user, signOut, isSigningOut } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('profile.title')} hasTabBar>
      <View style={styles.identity}>
        <Avatar name={user.name} size={sizes.avatarLarge} />
        <View style={styles.identityTexts}>
          <Text variant="title">{user.name}</Text>
          <Text color="textSecondary">{formatPhone(user.phone)}</Text>
        </View>
      </View>
      <Card style={styles.rows}>
        <ListRow
          icon="user"
          title={t(`profile.role.${user.role}`)}
          subtitle={t('profile.memberSince', { month: formatMonth(user.createdAt) })}
        />
        <Divider />
        <ListRow
          icon="log-out"
          title={t('profile.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </Card>
      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title={t('profile.signOutTitle')}
        message={t(`profile.signOutMessage.${user.role}`)}
        confirmLabel={t('profile.confirmSignOut')}
        cancelLabel={t('profile.staySignedIn')}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: spacing.md,
  },
  identityTexts: { flex: 1 },
  rows: { paddingVertical: spacing.xs },
});
