import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Illustration, Logo, Screen, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useUser } from '../../stores/sessionStore';
import { sizes, spacing } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { InboxBell } from '../inbox/InboxBell';
import { RecentRideSosButton } from '../safety/SosButton';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      hasTabBar
      headerContent={<Logo />}
      headerRight={
        <>
          <RecentRideSosButton />
          <InboxBell />
        </>
      }
      contentStyle={styles.content}
      footer={
        <Button
          icon="message-circle"
          label={t('profile.suspended.contactSupport')}
          onPress={() => navigation.navigate('NewTicket', { category: 'other' })}
          style={styles.action}
        />
      }
    >
      <View style={styles.introduction}>
        <Illustration
          name="suspended"
          width={isShortScreen ? sizes.illustrationSmall : sizes.illustration}
        />
        <Text variant="title" align="center">
          {t('profile.suspended.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`profile.suspended.message.${user.role}`)}
        </Text>
      </View>
      <Card style={styles.reason}>
        <View style={styles.reasonHeader}>
          <Text variant="bodySmallStrong" color="textSecondary">
            {t('profile.suspended.reason')}
          </Text>
          <Badge
            tone="danger"
            label={t('profile.suspended.since', {
              date: formatDateTime(user.suspendedAt, 'd MMM'),
            })}
          />
        </View>
        <Text variant="label">{user.suspensionReason}</Text>
      </Card>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('profile.suspended.appeal')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  introduction: { alignItems: 'center', gap: spacing.sm },
  reason: { gap: spacing.sm },
  reasonHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  action: { marginBottom: spacing.md },
});
