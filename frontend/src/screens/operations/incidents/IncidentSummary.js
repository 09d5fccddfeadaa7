import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { formatDateAndTime } from '../../../utils/chat/messageTime';
import { formatIncidentPlace } from '../../../utils/safety/incidentLocations';
import { IncidentFrame } from './IncidentFrame';
import { IncidentMapPreview, listFocusPoints } from './IncidentMap';
import { ContactAlertNotice, IncidentProgress } from './IncidentProgress';

export function IncidentSummary({ incident }) {
  const { t } = useTranslation();
  const { incidentType, resolvedAt } = incident;
  const hasMap = listFocusPoints(incident).length > 0;

  return (
    <IncidentFrame
      incident={incident}
      map={hasMap && <IncidentMapPreview incident={incident} />}
      caption={formatIncidentPlace(incident)}
    >
      {resolvedAt ? (
        <Notice
          tone="success"
          icon="check-circle"
          message={t('incidents.resolvedAt', { time: formatDateAndTime(resolvedAt) })}
        />
      ) : (
        <IncidentProgress incident={incident} />
      )}
      {incidentType === 'sos' && <ContactAlertNotice incident={incident} />}
    </IncidentFrame>
  );
}
