import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Screen } from '../../components/ui';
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
          <InboxBell />
          <Pill
            icon="sliders"
            label={t('operations.manage.title')}
            onPress={() => navigation.navigate('Manage')}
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
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
