import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow, Screen } from '../../components/ui';

const ENTRIES = [
  { routeName: 'Balances', icon: 'credit-card' },
  { routeName: 'Fares', icon: 'tag' },
  { routeName: 'Places', icon: 'map-pin' },
  { routeName: 'Exports', icon: 'download' },
  { routeName: 'Profile', icon: 'user' },
];

/** The menu of the console's screens that are not tabs. */
export function ManageScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('operations.manage.title')} onBack={() => navigation.goBack()}>
      <View>
        {ENTRIES.map(({ routeName, icon }, index) => {
          const entry = routeName.toLowerCase();
          const title = t(`operations.manage.${entry}.title`);
          const summary = t(`operations.manage.${entry}.summary`);
          return (
            <View key={routeName}>
              {index > 0 && <Divider />}
              <ListRow
                icon={icon}
                title={title}
                subtitle={summary}
                aria-label={title}
                accessibilityHint={summary}
                onPress={() => navigation.navigate(routeName)}
              />
            </View>
          );
        })}
      </View>
    </Screen>
  );
}
