import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills } from '../../components';
import { ConsoleScreen } from './ConsoleScreen';
import { ReportList } from './reports/ReportList';

const FILTERS = ['open', 'actioned', 'dismissed'];

export function ReportQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');

  return (
    <ConsoleScreen title={t('operations.tabs.reports')}>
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
            title={t(`operations.reports.empty.${status}`)}
            message={t('operations.reports.empty.message')}
          />
        }
      />
    </ConsoleScreen>
  );
}
