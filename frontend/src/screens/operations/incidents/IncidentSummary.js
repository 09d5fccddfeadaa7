import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { sizes } from '../../../theme';
import { formatElapsedTime } from '../../../utils/elapsedTime';
import { formatDateAndTime } from '../../../utils/messageTime';
import { IncidentFrame } from './IncidentFrame';
import { IncidentMap } from './IncidentMap';
import { IncidentProgress } from './IncidentProgress';

export function IncidentSummary({ incident }) {
  const { t } = useTranslation();
  const { incidentType, contactAlertStatus, placeLabel, position, resolvedAt } = incident;

  return (
    <IncidentFrame
      incident={incident}
      map={<IncidentMap isOverview incident={incident} height={sizes.mapPreviewHeight} />}
      caption={placeLabel}
    >
      {resolvedAt ? (
        <Notice
          tone="success"
          icon="check-circle"
          message={t('incidents.resolvedAt', { time: formatDateAndTime(resolvedAt) })}
        />
      ) : (
        <PositionAge position={position} />
      )}
      {incident.reporterPosition && <Notice icon="disc" message={t('incidents.map.reporter')} />}
      {incidentType === 'sos' && (
        <Notice icon="message-square" message={t(`incidents.contactAlert.${contactAlertStatus}`)} />
      )}
      <IncidentProgress incident={incident} />
    </IncidentFrame>
  );
}

// Not a Notice: a screen reader would announce its live region every second.
function PositionAge({ position }) {
  const { t } = useTranslation();
  const now = useServerNow();

  return (
    <Text variant="bodySmallStrong">
      {position
        ? t('incidents.map.lastSeen', { age: formatElapsedTime(position.at, now) })
        : t('incidents.map.noPosition')}
    </Text>
  );
}
