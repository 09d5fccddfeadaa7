import { useTranslation } from 'react-i18next';

import { EmptyState, FilterPills } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import { TicketList } from '../support/TicketList';

const STATUSES = ['open', 'closed'];

export function TicketQueue() {
  const { t } = useTranslation();
  const [status, setStatus] = useSingleSelection('open');

  return (
    <>
      <FilterPills
        filters={STATUSES}
        selectedFilter={status}
        getLabel={(filter) => t(`support.queue.filter.${filter}`)}
        onSelect={setStatus}
      />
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
    </>
  );
}
