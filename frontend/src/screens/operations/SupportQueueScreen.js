import { useTranslation } from 'react-i18next';

import { useWorkload } from '../../hooks/operations/useOperationsQueries';
import { getDevice } from '../../services/device';
import { ConsoleScreen } from './ConsoleScreen';
import { QueueSwitch } from './QueueSwitch';
import { ReportQueue } from './reports/ReportQueue';
import { TicketQueue } from './TicketQueue';

/** The route's param `queue` is 'tickets' or 'reports', so that a notice can open either. */
export function SupportQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = getDevice();
  const workload = useWorkload();
  const selectedQueue = route.params?.queue ?? 'tickets';

  function selectQueue(queue) {
    haptics.playSelection();
    navigation.setParams({ queue });
  }

  return (
    <ConsoleScreen title={t('support.queue.title')}>
      <QueueSwitch
        openCounts={{ tickets: workload?.openTicketCount, reports: workload?.openReportCount }}
        selectedQueue={selectedQueue}
        onSelect={selectQueue}
      />
      {selectedQueue === 'tickets' ? <TicketQueue /> : <ReportQueue />}
    </ConsoleScreen>
  );
}
