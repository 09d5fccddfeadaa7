import { useTranslation } from 'react-i18next';

import { useWorkload } from '../../hooks/operations/useOperationsQueries';
import { ConsoleScreen } from './ConsoleScreen';
import { QueueSwitch } from './QueueSwitch';
import { ReportQueue } from './reports/ReportQueue';
import { TicketQueue } from './TicketQueue';

/** The route's param `queue` is 'tickets' or 'reports', so that a notice can open either. */
export function SupportQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workload = useWorkload();
  const selectedQueue = route.params?.queue ?? 'tickets';

  return (
    <ConsoleScreen title={t('support.queue.title')}>
      <QueueSwitch
        openCounts={{ tickets: workload?.openTicketCount, reports: workload?.openReportCount }}
        selectedQueue={selectedQueue}
        onSelect={(queue) => navigation.setParams({ queue })}
      />
      {selectedQueue === 'tickets' ? <TicketQueue /> : <ReportQueue />}
    </ConsoleScreen>
  );
}
