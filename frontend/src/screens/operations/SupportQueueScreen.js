import { useTranslation } from 'react-i18next';

import { useWorkload } from '../../hooks/operations/useOperationsQueries';
import { AccountSearch } from './accounts/AccountSearch';
import { ConsoleScreen } from './ConsoleScreen';
import { QueueSwitch } from './QueueSwitch';
import { ReportQueue } from './reports/ReportQueue';
import { TicketQueue } from './TicketQueue';

/** The route's param `queue` is 'tickets', 'reports' or 'accounts', so that a notice can open one. */
export function SupportQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workload = useWorkload();
  const selectedQueue = route.params?.queue ?? 'tickets';

  return (
    <ConsoleScreen title={t('operations.tabs.support')}>
      <QueueSwitch
        openCounts={{
          tickets: workload?.openTicketCount,
          reports: workload?.openReportCount,
          accounts: workload?.suspensionReviewCount,
        }}
        selectedQueue={selectedQueue}
        onSelect={(queue) => navigation.setParams({ queue })}
      />
      {selectedQueue === 'tickets' && <TicketQueue />}
      {selectedQueue === 'reports' && <ReportQueue />}
      {selectedQueue === 'accounts' && <AccountSearch />}
    </ConsoleScreen>
  );
}
