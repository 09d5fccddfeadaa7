import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills, PagedList } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import {
  useActiveRides,
  useAllScheduledRides,
  useRefunds,
  useWorkload,
} from '../../hooks/operations/useOperationsQueries';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatFilterLabel } from '../../utils/format';
import { ConsoleScreen } from './ConsoleScreen';
import { ActiveRideCard } from './rides/ActiveRideCard';
import { AssignmentSheet } from './rides/AssignmentSheet';
import { RefundCard } from './rides/RefundCard';
import { ScheduledRideCard } from './rides/ScheduledRideCard';

const FILTERS = ['active', 'upcoming', 'due', 'refunded'];

export function RideQueueScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useSingleSelection('active');
  const workload = useWorkload();
  const filterCounts = { upcoming: workload?.unreservedSoonCount, due: workload?.dueRefundCount };
  const emptyState = (
    <EmptyState
      illustration="emptyHistory"
      title={t(`operations.rides.${filter}.emptyTitle`)}
      message={t(`operations.rides.${filter}.emptyMessage`)}
    />
  );

  function getFilterLabel(value) {
    return formatFilterLabel(t(`operations.rides.${value}.title`), filterCounts[value]);
  }

  return (
    <ConsoleScreen title={t('operations.tabs.rides')}>
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      {filter === 'active' && <ActiveRideList emptyState={emptyState} />}
      {filter === 'upcoming' && <ScheduledRideList emptyState={emptyState} />}
      {(filter === 'due' || filter === 'refunded') && (
        <RefundList key={filter} status={filter} emptyState={emptyState} />
      )}
    </ConsoleScreen>
  );
}

function ActiveRideList({ emptyState }) {
  const query = useActiveRides();
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={emptyState}
      renderItem={({ item }) => <ActiveRideCard ride={item} />}
    />
  );
}

function ScheduledRideList({ emptyState }) {
  const query = useAllScheduledRides();
  // Not in the card: a refetch can remove the card while its sheet is open.
  const [selectedRide, setSelectedRide] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <ScheduledRideCard ride={item} onAssign={() => setSelectedRide(item)} />
        )}
      />
      {selectedRide && (
        <AssignmentSheet ride={selectedRide} onClose={() => setSelectedRide(null)} />
      )}
    </>
  );
}

function RefundList({ status, emptyState }) {
  const query = useRefunds(status);
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={emptyState}
      renderItem={({ item }) => <RefundCard refund={item} />}
    />
  );
}
