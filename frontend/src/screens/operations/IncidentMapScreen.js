import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapScreen, Notice } from '../../components/ui';
import { useIncident } from '../../hooks/operations/useIncidents';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatIncidentPlace } from '../../utils/safety/incidentLocations';
import { AlarmBannerProvider } from './incidents/AlarmBannerProvider';
import { IncidentTitle } from './incidents/IncidentFrame';
import { ShareLocationsButton } from './incidents/IncidentLocations';
import { IncidentMap, listFocusPoints } from './incidents/IncidentMap';
import { LoadingScreen } from './LoadingScreen';

/** The full-screen map of the incident of the route's param `incidentId`. */
export function IncidentMapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useIncident(route.params.incidentId);
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={t('incidents.detail.title')} query={query} onBack={goBack} />;
  }
  return (
    <AlarmBannerProvider shownIncident={query.data}>
      <LoadedMapScreen incident={query.data} error={query.error} onBack={goBack} />
    </AlarmBannerProvider>
  );
}

function LoadedMapScreen({ incident, error, onBack }) {
  const mapRef = useRef(null);
  // Held in state: refitting on every poll would undo the operator's pan and zoom.
  const [focusPoints, setFocusPoints] = useState(() => listFocusPoints(incident));

  function recenterMap() {
    setFocusPoints(listFocusPoints(incident));
    mapRef.current.recenter();
  }

  return (
    <MapScreen
      onBack={onBack}
      onRecenter={recenterMap}
      renderMap={(bottomInset) => (
        <IncidentMap
          ref={mapRef}
          incident={incident}
          fitTo={focusPoints}
          bottomInset={bottomInset}
        />
      )}
      footer={incident.status !== 'resolved' && <ShareLocationsButton incident={incident} />}
    >
      <IncidentTitle incident={incident} caption={formatIncidentPlace(incident)} />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </MapScreen>
  );
}
