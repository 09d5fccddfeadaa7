import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { sizes } from '../../../theme';
import { formatElapsedTime } from '../../../utils/elapsedTime';
import { calculateDistanceM } from '../../../utils/geo';
import { formatDateAndTime } from '../../../utils/messageTime';
import { IncidentFrame } from './IncidentFrame';
import { IncidentMap } from './IncidentMap';
import { IncidentProgress } from './IncidentProgress';

// Closer than this, the vehicle's marker covers the dot on the overview map.
const MIN_DOT_DISTANCE_M = 500;

function isReporterDotVisible({ position, reporterPosition }) {
  if (!reporterPosition) {
    return false;
  }
  return !position || calculateDistanceM(position, reporterPosition) >= MIN_DOT_DISTANCE_M;
}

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
      {isReporterDotVisible(incident) && (
        <Notice icon="disc" message={t('incidents.map.reporter')} />
      )}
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
