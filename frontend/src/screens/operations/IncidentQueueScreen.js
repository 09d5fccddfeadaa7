import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills, PagedList } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import { useIncidents } from '../../hooks/operations/useIncidents';
import { useWorkload } from '../../hooks/operations/useOperationsQueries';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatFilterLabel } from '../../utils/format';
import { ConsoleScreen } from './ConsoleScreen';
import { IncidentCard } from './incidents/IncidentCard';

const FILTERS = ['all', 'unresolved', 'resolved'];

export function IncidentQueueScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useSingleSelection('all');
  const query = useIncidents(filter === 'all' ? undefined : filter);
  const incidentCount = useWorkload()?.unresolvedIncidentCount;

  function getFilterLabel(value) {
    const label = t(`incidents.filter.${value}`);
    return value === 'unresolved' ? formatFilterLabel(label, incidentCount) : label;
  }

  return (
    <ConsoleScreen title={t('incidents.title')}>
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      <PagedList
        key={filter}
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="support"
            title={t(`incidents.empty.${filter}`)}
            message={t('incidents.empty.message')}
          />
        }
        renderItem={({ item, index }) => <IncidentCard incident={item} isFirst={index === 0} />}
      />
    </ConsoleScreen>
  );
}
