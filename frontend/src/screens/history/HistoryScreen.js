import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryItem } from '../../components/ride/HistoryItem';
import { EmptyState, FilterPills, PagedList, Screen, Text } from '../../components/ui';
import { useServerNow } from '../../hooks/common/useServerClock';
import { useRideHistory } from '../../hooks/ride/useRide';
import { useUpcomingRides } from '../../hooks/scheduling/useUpcomingRides';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { getHistoryGroup } from '../../utils/ride/historyGroups';
import { InboxBell } from '../inbox/InboxBell';
import { UpcomingRideList } from './UpcomingRideList';

const FILTERS = ['all', 'completed', 'cancelled'];
const GROUP_REFRESH_MS = 60_000;

/** A tab for passengers, and a stack screen that drivers open from Earnings. */
export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const isDriver = useUser().role === 'driver';
  const [filter, setFilter] = useState('all');
  const query = useRideHistory(filter);
  const isUpcomingShown = !isDriver && filter === 'all';
  const upcomingQuery = useUpcomingRides({ enabled: !isDriver });
  const now = useServerNow(GROUP_REFRESH_MS);
  const areFiltersShown = filter !== 'all' || query.data?.pages[0].items.length > 0;

  function renderRide({ item: ride, index, items: rides }) {
    const getGroup = ({ statusTimes }) => getHistoryGroup(statusTimes.requested, now);
    const { heading, timeLabel } = getGroup(ride);
    const isFirstInGroup = index === 0 || heading !== getGroup(rides[index - 1]).heading;
    return (
      <View style={styles.item}>
        {isFirstInGroup && (
          <Text
            role="heading"
            variant="bodySmallStrong"
            color="textSecondary"
            style={styles.heading}
          >
            {heading}
          </Text>
        )}
        <HistoryItem
          ride={ride}
          timeLabel={timeLabel}
          isDriver={isDriver}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      </View>
    );
  }

  function renderEmptyState() {
    if (filter !== 'all') {
      return (
        <EmptyState
          illustration="emptyHistory"
          title={t(`history.noMatches.${filter}`)}
          message={t('history.noMatches.message')}
          actionLabel={t('history.noMatches.action')}
          onAction={() => setFilter('all')}
        />
      );
    }
    if (upcomingQuery.data?.length > 0) {
      return (
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.note}>
          {t('upcoming.noPastRides')}
        </Text>
      );
    }
    return <NoRides onAction={() => navigation.popTo('Tabs', { screen: 'Home' })} />;
  }

  return (
    <Screen
      hasTabBar={!isDriver}
      onBack={isDriver ? navigation.goBack : undefined}
      isScrollable={false}
      title={t('history.title')}
      headerRight={<InboxBell />}
      contentStyle={styles.content}
    >
      {areFiltersShown && (
        <FilterPills
          filters={FILTERS}
          getLabel={(value) => t(`history.filter.${value}`)}
          selectedFilter={filter}
          onSelect={setFilter}
        />
      )}
      <PagedList
        // A new key resets the scroll position for the new filter.
        key={filter}
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={renderEmptyState()}
        ListHeaderComponent={isUpcomingShown ? <UpcomingRideList query={upcomingQuery} /> : null}
        onRefresh={isUpcomingShown ? upcomingQuery.refetch : undefined}
        renderItem={renderRide}
      />
    </Screen>
  );
}

function NoRides({ onAction }) {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <EmptyState
      illustration="emptyHistory"
      title={t('history.empty.title')}
      message={t(`history.empty.${role}`)}
      actionLabel={t(`history.empty.${role}Action`)}
      onAction={onAction}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  note: { marginTop: spacing.xl },
  item: { marginBottom: spacing.sm },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
});
