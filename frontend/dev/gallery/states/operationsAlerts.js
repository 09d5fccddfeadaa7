import { buildPage, buildTime } from '../../../test/support/factories';
import { buildIncident, REPORTER } from '../../../test/support/incidents';
import { buildListStates, buildSampleTrip, LONG_NAME, LONG_PLACE } from '../samples';
import { disconnectServer, pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { buildConsoleState, buildUnloadedStates, OPERATOR, WORKLOAD } from './operationsSamples';

function buildSos(overrides) {
  return buildIncident({
    createdAt: buildTime(-42),
    routePolyline: buildSampleTrip().routePolyline,
    position: { lat: 12.9515, lng: 77.6255, heading: 200, at: buildTime(-4) },
    ...overrides,
  });
}

function buildLongTextSos() {
  return buildSos({ reporter: { ...REPORTER, name: LONG_NAME }, placeLabel: LONG_PLACE.label });
}

function buildIncidents() {
  const longStop = { incidentType: 'long_stop', priority: 2 };
  return [
    buildSos(),
    buildIncident({
      ...longStop,
      id: 'incident-2',
      reporter: { ...REPORTER, name: 'Divya Menon' },
    }),
    buildIncident({
      ...longStop,
      id: 'incident-3',
      reporter: { ...REPORTER, name: 'Farah Khan' },
      status: 'resolved',
      resolvedAt: buildTime(-900),
    }),
  ];
}

function buildTakenSos(overrides) {
  const text = 'She is at a petrol station with her sister. Calling back in 10 minutes.';
  return buildSos({
    status: 'acknowledged',
    owner: OPERATOR,
    markedSafeAt: buildTime(),
    notes: [{ id: 'note-1', author: OPERATOR, text, at: buildTime() }],
    ...overrides,
  });
}

function buildIncidentState(reply, steps = []) {
  const replies = {
    'GET /ops/incidents': buildPage([buildSos()]),
    'GET /ops/incidents/incident-1': reply,
    'GET /rides/ride-1/messages': [
      { id: 'message-1', senderId: 'driver-1', text: 'I’m at gate 2', at: buildTime(-900) },
      { id: 'message-2', senderId: 'user-1', text: 'Coming down now', at: buildTime(-880) },
    ],
  };
  return buildConsoleState(replies, [pressControl('Open alert'), ...steps]);
}

export const OPERATIONS_ALERT_STATES = {
  ...buildListStates('operations-alerts', {
    user: OPERATOR,
    route: 'GET /ops/incidents',
    buildItems: buildIncidents,
  }),
  'operations-alerts-long-text': () =>
    buildConsoleState({ 'GET /ops/incidents': buildPage([buildLongTextSos()]) }),
  'operations-alerts-offline': () =>
    buildConsoleState({ 'GET /ops/incidents': buildPage(buildIncidents()) }, [
      waitForText('SOS pressed'),
      disconnectServer(),
    ]),
  'operations-alarm-banner': () =>
    buildConsoleState({ 'GET /ops/workload': { ...WORKLOAD, untakenUrgentIncidentCount: 1 } }, [
      selectTab('Tickets'),
    ]),
  'operations-incident': () => buildIncidentState(buildSos()),
  ...buildUnloadedStates('operations-incident', buildIncidentState),
  'operations-incident-long-text': () => buildIncidentState(buildLongTextSos()),
  'operations-incident-taken': () => buildIncidentState(buildTakenSos()),
  'operations-incident-notes': () =>
    buildIncidentState(buildTakenSos(), [scrollToText('Add a note')]),
  'operations-incident-resolve': () =>
    buildIncidentState(buildTakenSos(), [waitForText('Who to call'), pressControl('Resolve')]),
  'operations-incident-resolved': () =>
    buildIncidentState(buildTakenSos({ status: 'resolved', resolvedAt: buildTime() })),
};
