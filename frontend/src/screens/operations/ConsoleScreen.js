import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen } from '../../components/ui';
import { spacing } from '../../theme';
import { InboxBell } from '../inbox/InboxBell';

/** The layout of an operations tab. `children` end with a list that scrolls by itself. */
export function ConsoleScreen({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      title={title}
      contentStyle={styles.content}
      headerRight={
        <View style={styles.actions}>
          <IconButton
            icon="tag"
            label={t('fares.title')}
            onPress={() => navigation.navigate('Fares')}
          />
          <InboxBell />
          <IconButton
            icon="user"
            label={t('common.tabs.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
