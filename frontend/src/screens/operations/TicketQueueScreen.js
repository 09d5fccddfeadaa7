import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Pill, Screen } from '../../components';
import { spacing } from '../../theme';
import { InboxBell } from '../shared/InboxBell';
import { TicketList } from '../support/TicketList';

const STATUSES = ['open', 'closed'];

export function TicketQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      title={t('support.queue.title')}
      headerRight={<InboxBell />}
    >
      <View style={styles.filters}>
        {STATUSES.map((value) => (
          <Pill
            key={value}
            label={t(`support.queue.filter.${value}`)}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </View>
      <TicketList
        key={status}
        status={status}
        emptyState={
          <EmptyState
            illustration="support"
            title={t(`support.queue.empty.${status}.title`)}
            message={t(`support.queue.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
});
