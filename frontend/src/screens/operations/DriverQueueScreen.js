import { useTranslation } from 'react-i18next';

import { useWorkload } from '../../hooks/operations/useOperationsQueries';
import { ConsoleScreen } from './ConsoleScreen';
import { ApplicationQueue } from './drivers/ApplicationQueue';
import { CheckInQueue } from './drivers/CheckInQueue';
import { ExpiringQueue } from './drivers/ExpiringQueue';
import { QueueSwitch } from './QueueSwitch';

/** The route's param `queue` selects the list, so that a notice opens the applications. */
export function DriverQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workload = useWorkload();
  const selectedQueue = route.params?.queue ?? 'applications';

  return (
    <ConsoleScreen title={t('operations.tabs.drivers')}>
      <QueueSwitch
        openCounts={{
          applications: workload?.pendingDriverCount,
          selfies: workload?.pendingCheckInCount,
          expiring: workload?.pendingRenewalCount,
        }}
        selectedQueue={selectedQueue}
        onSelect={(queue) => navigation.setParams({ queue })}
      />
      {selectedQueue === 'applications' && <ApplicationQueue />}
      {selectedQueue === 'selfies' && <CheckInQueue />}
      {selectedQueue === 'expiring' && <ExpiringQueue />}
    </ConsoleScreen>
  );
}
