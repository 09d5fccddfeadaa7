import { useTranslation } from 'react-i18next';

import { Notice, Screen } from '../../components/ui';
import { useIncident } from '../../hooks/operations/useIncidents';
import { getErrorMessage } from '../../utils/errorMessage';
import { isDriverIdentityIncident } from '../../utils/safety/incident';
import { AlarmBannerProvider } from './incidents/AlarmBannerProvider';
import { ChatTranscript } from './incidents/ChatTranscript';
import { DriverIdentityNotice } from './incidents/DriverIdentityNotice';
import { IncidentActions } from './incidents/IncidentActions';
import { IncidentLocations } from './incidents/IncidentLocations';
import { IncidentPeople } from './incidents/IncidentPeople';
import { IncidentSummary } from './incidents/IncidentSummary';
import { IncidentTimeline } from './incidents/IncidentTimeline';
import { IncidentTrip } from './incidents/IncidentTrip';
import { PassengerReviewNotice } from './incidents/PassengerReviewNotice';
import { LoadingScreen } from './LoadingScreen';

/** The incident of the route's param `incidentId`. */
export function IncidentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useIncident(route.params.incidentId);
  const incident = query.data;
  const title = t('incidents.detail.title');
  const goBack = () => navigation.goBack();

  if (!incident) {
    return <LoadingScreen title={title} query={query} onBack={goBack} />;
  }
  const isUnresolved = incident.status !== 'resolved';
  const needsReview = isUnresolved && incident.incidentType === 'repeated_reports';

  return (
    <AlarmBannerProvider shownIncident={incident}>
      <Screen
        title={title}
        onBack={goBack}
        onRefresh={query.refetch}
        footer={isUnresolved && <IncidentActions incident={incident} />}
      >
        {query.error && <Notice tone="danger" message={getErrorMessage(query.error)} />}
        <IncidentSummary incident={incident} />
        {needsReview && <PassengerReviewNotice passenger={incident.reporter} />}
        {isUnresolved && isDriverIdentityIncident(incident) && (
          <DriverIdentityNotice incident={incident} />
        )}
        {isUnresolved && <IncidentLocations incident={incident} />}
        <IncidentPeople incident={incident} />
        <IncidentTimeline incident={incident} />
        {incident.ride && (
          <>
            <IncidentTrip ride={incident.ride} />
            <ChatTranscript incident={incident} />
          </>
        )}
      </Screen>
    </AlarmBannerProvider>
  );
}
