import { screen } from '@testing-library/react-native';

import { buildIncident, buildIncidentPage } from './factories/incidents';
import { pressButton } from './interactions';
import { renderConsole } from './operations';

export const INCIDENT_ROUTE = 'GET /ops/incidents/incident-1';
export const OPERATOR = { id: 'operator-1', name: 'Meera Nair', role: 'ops', status: 'active' };

export function renderAlerts(incident = buildIncident(), replies = {}) {
  return renderConsole({
    'GET /ops/incidents': buildIncidentPage([incident]),
    [INCIDENT_ROUTE]: incident,
    'GET /rides/ride-1/messages': [],
    ...replies,
  });
}

export async function openIncident(incident, replies) {
  const server = await renderAlerts(incident, replies);
  await pressButton('Open alert');
  await screen.findByText('Who to call');
  return server;
}
