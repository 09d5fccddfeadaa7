import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills } from '../../../components/ui';
import { useSingleSelection } from '../../../hooks/common/useSelection';
import { ReportList } from './ReportList';

const FILTERS = ['open', 'actioned', 'dismissed'];

export function ReportQueue() {
  const { t } = useTranslation();
  const [status, setStatus] = useSingleSelection('open');

  return (
    <>
      <FilterPills
        filters={FILTERS}
        selectedFilter={status}
        getLabel={(filter) => t(`operations.status.${filter}`)}
        onSelect={setStatus}
      />
      <ReportList
        key={status}
        filter={{ status }}
        emptyState={
          <EmptyState
            illustration="emptyHistory"
            title={t(`reports.empty.${status}`)}
            message={t('reports.empty.message')}
          />
        }
      />
    </>
  );
}
