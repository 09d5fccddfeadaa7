import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills, PagedList } from '../../components';
import { useActiveRides, useRefunds } from '../../hooks/useOperationsData';
import { useSingleSelection } from '../../hooks/useSelection';
import { getErrorMessage } from '../../utils/errorMessage';
import { ConsoleScreen } from './ConsoleScreen';
import { ActiveRideCard } from './rides/ActiveRideCard';
import { RefundCard } from './rides/RefundCard';

const FILTERS = ['active', 'due', 'refunded'];

export function RideQueueScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useSingleSelection('active');
  const emptyState = (
    <EmptyState
      illustration="emptyHistory"
      title={t(`operations.rides.${filter}.emptyTitle`)}
      message={t(`operations.rides.${filter}.emptyMessage`)}
    />
  );

  return (
    <ConsoleScreen title={t('operations.tabs.rides')}>
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={(value) => t(`operations.rides.${value}.title`)}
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
      errorMessage={query.error && getErrorMessage(query.error)}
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
      errorMessage={query.error && getErrorMessage(query.error)}
      emptyState={emptyState}
      renderItem={({ item }) => <RefundCard refund={item} />}
    />
  );
}
