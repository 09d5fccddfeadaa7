import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui';
import { useUnreadCount } from '../../hooks/common/useInbox';
import { colors, radii, sizes, spacing } from '../../theme';

/** Opens the inbox. `isFloating` is the raised style for use over a map. */
export function InboxBell({ isFloating = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="bell"
        label={t('inbox.bell', { count: unreadCount })}
        isFloating={isFloating}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm + spacing.xxs,
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
