import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Screen } from '../../components/ui';
import { spacing } from '../../theme';
import { InboxBell } from '../inbox/InboxBell';
import { TicketList } from './TicketList';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      title={t('support.title')}
      headerRight={<InboxBell />}
      footer={
        <Button
          icon="plus"
          label={t('support.newTicket.title')}
          onPress={() => navigation.navigate('NewTicket')}
          style={styles.newTicket}
        />
      }
    >
      <TicketList
        emptyState={
          <EmptyState
            illustration="support"
            title={t('support.empty.title')}
            message={t('support.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newTicket: { marginBottom: spacing.md },
});
