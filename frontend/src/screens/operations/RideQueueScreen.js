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
import { ConsoleScreen } from './ConsoleScreen';
import { QueueSwitch } from './QueueSwitch';
import { ActiveRideCard } from './rides/ActiveRideCard';
import { AssignmentSheet } from './rides/AssignmentSheet';
import { RefundCard } from './rides/RefundCard';
import { ScheduledRideCard } from './rides/ScheduledRideCard';

const REFUND_STATUSES = ['due', 'refunded'];

export function RideQueueScreen() {
  const { t } = useTranslation();
  const [selectedQueue, setSelectedQueue] = useState('active');
  const workload = useWorkload();

  return (
    <ConsoleScreen title={t('operations.tabs.rides')}>
      <QueueSwitch
        openCounts={{
          active: 0,
          upcoming: workload?.unreservedSoonCount,
          refunds: workload?.dueRefundCount,
        }}
        selectedQueue={selectedQueue}
        onSelect={setSelectedQueue}
      />
      {selectedQueue === 'active' && <ActiveRideList />}
      {selectedQueue === 'upcoming' && <ScheduledRideList />}
      {selectedQueue === 'refunds' && <RefundQueue />}
    </ConsoleScreen>
  );
}

function EmptyList({ name }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="emptyHistory"
      title={t(`operations.rides.${name}.emptyTitle`)}
      message={t(`operations.rides.${name}.emptyMessage`)}
    />
  );
}

function ActiveRideList() {
  const query = useActiveRides();
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={<EmptyList name="active" />}
      renderItem={({ item }) => <ActiveRideCard ride={item} />}
    />
  );
}

function ScheduledRideList() {
  const query = useAllScheduledRides();
  // Not in the card: a refetch can remove the card while its sheet is open.
  const [selectedRide, setSelectedRide] = useState(null);
  return (
    <>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={<EmptyList name="upcoming" />}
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

function RefundQueue() {
  const { t } = useTranslation();
  const [status, selectStatus] = useSingleSelection('due');
  const query = useRefunds(status);

  return (
    <>
      <FilterPills
        filters={REFUND_STATUSES}
        selectedFilter={status}
        getLabel={(value) => t(`operations.status.${value}`)}
        onSelect={selectStatus}
      />
      <PagedList
        key={status}
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={<EmptyList name={status} />}
        renderItem={({ item }) => <RefundCard refund={item} />}
      />
    </>
  );
}
