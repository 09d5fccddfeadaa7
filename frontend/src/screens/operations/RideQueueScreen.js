import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills, PagedList } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import {
  useActiveRides,
  useRefunds,
  useWorkload,
} from '../../hooks/operations/useOperationsQueries';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatFilterLabel } from '../../utils/format';
import { ConsoleScreen } from './ConsoleScreen';
import { ActiveRideCard } from './rides/ActiveRideCard';
import { RefundCard } from './rides/RefundCard';

const FILTERS = ['active', 'due', 'refunded'];

export function RideQueueScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useSingleSelection('active');
  const dueRefundCount = useWorkload()?.dueRefundCount;
  const emptyState = (
    <EmptyState
      illustration="emptyHistory"
      title={t(`operations.rides.${filter}.emptyTitle`)}
      message={t(`operations.rides.${filter}.emptyMessage`)}
    />
  );

  function getFilterLabel(value) {
    const label = t(`operations.rides.${value}.title`);
    return value === 'due' ? formatFilterLabel(label, dueRefundCount) : label;
  }

  return (
    <ConsoleScreen title={t('operations.tabs.rides')}>
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      {filter === 'active' ? (
        <ActiveRideList emptyState={emptyState} />
      ) : (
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
