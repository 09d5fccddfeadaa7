import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { ErrorState, SkeletonRows } from '../../../components/ui';
import { usePullToRefresh } from '../../../components/ui/layout/usePullToRefresh';
import { useFleet, useToday } from '../../../hooks/operations/useToday';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { ConsoleScreen } from '../ConsoleScreen';
import { FleetPreview } from './FleetPreview';
import { HourlyChart } from './HourlyChart';
import { TodayFigures } from './TodayFigures';
import { DriverList, SearchList, UnservedList } from './TodayLists';

const LOADING_ROW_COUNT = 5;

export function TodayScreen() {
  const { t } = useTranslation();
  const todayQuery = useToday();
  const fleetQuery = useFleet();
  const refetch = () => Promise.all([todayQuery.refetch(), fleetQuery.refetch()]);
  const refreshProps = usePullToRefresh(refetch);
  const error = todayQuery.error ?? fleetQuery.error;
  const { data: today } = todayQuery;
  const { data: drivers } = fleetQuery;
  const isLoaded = Boolean(today && drivers);

  return (
    <ConsoleScreen title={t('operations.tabs.today')}>
      {error && (
        <ErrorState
          isCompact={isLoaded}
          title={isLoaded ? t('today.notUpdating') : undefined}
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {!error && !isLoaded && <SkeletonRows rowCount={LOADING_ROW_COUNT} />}
      {isLoaded && (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          <TodayFigures today={today} />
          <FleetPreview drivers={drivers} />
          <SearchList searches={today.searches} />
          <HourlyChart hours={today.hours} />
          <UnservedList groups={today.unserved} />
          {drivers.length > 0 && <DriverList drivers={drivers} />}
        </ScrollView>
      )}
    </ConsoleScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingBottom: spacing.lg },
});
