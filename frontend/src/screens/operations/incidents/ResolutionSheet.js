import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '../../../components/ride/Timeline';
import { Button, ConfirmSheet, ModalSheet, Notice } from '../../../components/ui';
import { useIncidentResolution } from '../../../hooks/operations/useIncidents';
import { getErrorMessage } from '../../../utils/errorMessage';
import { getPersonAtRisk } from '../../../utils/safety/incident';
import { buildEventEntry } from '../../../utils/safety/incidentEvents';

export function ResolutionSheet({ incident, onClose }) {
  const { t } = useTranslation();
  // Captured at mount: an alarm that arrives while the sheet is open is unread.
  const [reviewedVersion] = useState(incident.version);
  const resolution = useIncidentResolution(incident.id, onClose);

  if (resolution.error?.code === 'incident_changed') {
    const newEvents = incident.events.filter(({ version }) => version > reviewedVersion);
    const entries = newEvents.map((event) => buildEventEntry(event, incident));
    return <ChangedIncidentSheet entries={entries} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      isVisible
      title={t('incidents.resolution.title')}
      message={t('incidents.resolution.message', {
        context: incident.incidentType,
        name: getPersonAtRisk(incident).name,
        otherName: incident.otherParty?.name,
      })}
      errorMessage={getErrorMessage(resolution.error)}
      confirmLabel={t('incidents.resolution.confirm')}
      cancelLabel={t('operations.actions.dismiss')}
      isLoading={resolution.isPending}
      onConfirm={() => resolution.mutate(reviewedVersion)}
      onCancel={onClose}
    />
  );
}

function ChangedIncidentSheet({ entries, onClose }) {
  const { t } = useTranslation();

  return (
    <ModalSheet
      isVisible
      title={t('incidents.changed.title')}
      footer={<Button label={t('incidents.changed.review')} onPress={onClose} />}
      onClose={onClose}
    >
      <Notice tone="danger" message={t('incidents.changed.message')} />
      <Timeline entries={entries} />
    </ModalSheet>
  );
}
