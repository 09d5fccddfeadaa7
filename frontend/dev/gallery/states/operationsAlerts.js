import { GUEST } from '../../../test/support/factories/guest';
import {
  buildIncident,
  buildIncidentEvent,
  buildIncidentPage,
  buildLocation,
  CURRENT_VEHICLE,
  DRIVER_IDENTITY_FIELDS,
  REPORTER,
  RIDE_FREE_FIELDS,
  summarizeIncident,
  THREE_CONTACT_FIELDS,
} from '../../../test/support/factories/incidents';
import { buildTime } from '../../../test/support/factories/index';
import { buildChatMessage } from '../../../test/support/factories/messages';
import { buildListStates, buildSampleTrip, LONG_NAME, LONG_PLACE } from '../samples';
import { disconnectServer, pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { ErrorReply } from '../stubServer';
import {
  buildConsoleState,
  buildUnloadedStates,
  OPERATOR,
  OPERATOR_PERSON,
  WORKLOAD,
} from './operationsSamples';

function buildSos(overrides) {
  return buildIncident({
    createdAt: buildTime(-42),
    routePolyline: buildSampleTrip().routePolyline,
    position: { lat: 12.9515, lng: 77.6255, heading: 200, at: buildTime(-4) },
    reporterLocation: buildLocation({
      lat: 12.9516,
      lng: 77.6256,
      label: 'Ejipura',
      at: buildTime(-7),
    }),
    placeLabel: 'Ejipura',
    ...overrides,
  });
}

function buildLongTextSos() {
  return buildSos({
    reporter: { ...REPORTER, name: LONG_NAME },
    placeLabel: LONG_PLACE.label,
    reporterLocation: buildLocation({ label: LONG_PLACE.label }),
  });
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
  ].map(summarizeIncident);
}

function buildAcknowledgedEvents() {
  const text = 'She is at a petrol station with her sister. Calling back in 10 minutes.';
  return [
    {
      at: buildTime(-600),
      position: { lat: 12.9719, lng: 77.6412 },
      placeLabel: 'Indiranagar',
      plate: 'KA03MX4821',
    },
    { kind: 'taken', at: buildTime(-560), actor: OPERATOR_PERSON },
    { kind: 'note', at: buildTime(-400), actor: OPERATOR_PERSON, text },
    { kind: 'marked_safe', at: buildTime(-300) },
  ].map((event, index) => buildIncidentEvent({ ...event, version: index + 1 }));
}

function buildAcknowledgedSos(overrides) {
  return buildSos({
    version: 4,
    status: 'acknowledged',
    owner: OPERATOR_PERSON,
    createdAt: buildTime(-600),
    markedSafeAt: buildTime(-300),
    events: buildAcknowledgedEvents(),
    ...overrides,
  });
}

function buildRepeatedSos() {
  const raisedAt = buildTime(-8);
  const event = {
    version: 5,
    at: raisedAt,
    position: { lat: 12.961, lng: 77.6387 },
    placeLabel: 'Domlur',
  };
  return buildSos({
    version: 5,
    createdAt: buildTime(-600),
    raisedAt,
    receivedAt: raisedAt,
    events: [...buildAcknowledgedEvents(), buildIncidentEvent(event)],
  });
}

function buildLateSos() {
  return buildSos({ raisedAt: buildTime(-1302), contactAlertStatus: 'failed' });
}

function buildReplacedDriverSos() {
  const position = { lat: 12.968, lng: 77.652, heading: 240, at: buildTime(-3) };
  return buildSos({
    rideStatus: 'cancelled',
    reporterLocation: buildLocation({ source: 'pickup', at: null }),
    currentVehicle: { ...CURRENT_VEHICLE, position },
  });
}

function buildResolvedSos() {
  const resolvedAt = buildTime();
  const event = buildIncidentEvent({
    version: 5,
    kind: 'resolved',
    at: resolvedAt,
    actor: OPERATOR_PERSON,
  });
  return buildAcknowledgedSos({
    status: 'resolved',
    resolvedAt,
    position: null,
    reporterLocation: null,
    events: [...buildAcknowledgedEvents(), event],
  });
}

function buildIncidentState(reply, steps = [], actionReplies = {}) {
  const replies = {
    'GET /ops/incidents': buildIncidentPage([buildSos()]),
    'GET /ops/incidents/incident-1': reply,
    'GET /rides/ride-1/messages': [
      { id: 'message-1', senderId: 'driver-1', text: 'I’m at gate 2', at: buildTime(-900) },
      { id: 'message-2', senderId: 'user-1', text: 'Coming down now', at: buildTime(-880) },
    ].map(buildChatMessage),
    ...actionReplies,
  };
  return buildConsoleState(replies, [pressControl('Open alert'), ...steps]);
}

function buildChangedIncidentState() {
  let incident = buildAcknowledgedSos();
  function rejectResolution() {
    incident = buildRepeatedSos();
    return new ErrorReply(409, 'incident_changed');
  }
  return buildIncidentState(
    () => incident,
    [
      waitForText('Who to call'),
      pressControl('Resolve'),
      pressControl('Yes, resolve'),
      waitForText('New alarm.'),
    ],
    { 'POST /ops/incidents/incident-1/resolution': rejectResolution },
  );
}

export const OPERATIONS_ALERT_STATES = {
  ...buildListStates('operations-alerts', {
    user: OPERATOR,
    route: 'GET /ops/incidents',
    buildItems: buildIncidents,
  }),
  'operations-alerts-long-text': () =>
    buildConsoleState({ 'GET /ops/incidents': buildIncidentPage([buildLongTextSos()]) }),
  'operations-alerts-offline': () =>
    buildConsoleState({ 'GET /ops/incidents': buildIncidentPage(buildIncidents()) }, [
      waitForText('SOS pressed'),
      disconnectServer(),
    ]),
  'operations-alarm-banner': () =>
    buildConsoleState({ 'GET /ops/workload': { ...WORKLOAD, untakenUrgentIncidentCount: 1 } }, [
      selectTab('Support'),
    ]),
  'operations-incident': () => buildIncidentState(buildSos()),
  ...buildUnloadedStates('operations-incident', buildIncidentState),
  'operations-incident-long-text': () => buildIncidentState(buildLongTextSos()),
  'guest-incident': () => buildIncidentState(buildSos({ guest: GUEST, isRaisedByGuest: true })),
  'guest-incident-people': () =>
    buildIncidentState(buildSos({ guest: GUEST }), [scrollToText('Booked the ride for her')]),
  'operations-incident-taken': () => buildIncidentState(buildAcknowledgedSos()),
  'operations-incident-timeline': () =>
    buildIncidentState(buildRepeatedSos(), [scrollToText('Marked herself safe')]),
  'operations-incident-resolve': () =>
    buildIncidentState(buildAcknowledgedSos(), [
      waitForText('Who to call'),
      pressControl('Resolve'),
    ]),
  'operations-incident-resolved': () => buildIncidentState(buildResolvedSos()),
  'operations-incident-changed': buildChangedIncidentState,
  'operations-incident-repeated': () => buildIncidentState(buildRepeatedSos()),
  'operations-incident-passenger-review': () =>
    buildIncidentState(
      buildSos({ incidentType: 'repeated_reports', priority: 1, rideStatus: 'cancelled' }),
      [scrollToText('Review her account')],
    ),
  'operations-incident-contacts': () =>
    buildIncidentState(buildSos(THREE_CONTACT_FIELDS), [scrollToText('Kavya')]),
  'operations-incident-selfie-mismatch': () =>
    buildIncidentState(buildSos({ incidentType: 'selfie_mismatch', ...DRIVER_IDENTITY_FIELDS }), [
      scrollToText('Open the driver’s account'),
    ]),
  'operations-incident-phone-changed': () =>
    buildIncidentState(
      buildSos({ incidentType: 'driver_phone_changed', ...DRIVER_IDENTITY_FIELDS }),
      [scrollToText('Open the driver’s account')],
    ),
  'operations-incident-late': () => buildIncidentState(buildLateSos()),
  'operations-incident-no-ride': () => buildIncidentState(buildSos(RIDE_FREE_FIELDS)),
  'operations-incident-left-pickup': () =>
    buildIncidentState(
      buildSos({
        incidentType: 'left_pickup',
        priority: 1,
        reporterLocation: buildLocation({
          source: 'vehicle',
          lat: 12.9515,
          lng: 77.6255,
          label: 'Ejipura',
          at: buildTime(-4),
        }),
      }),
    ),
  'operations-incident-replaced-driver': () => buildIncidentState(buildReplacedDriverSos()),
  'operations-incident-locations': () =>
    buildIncidentState(buildReplacedDriverSos(), [scrollToText('Vehicle of the cancelled ride')]),
  'operations-incident-map': () =>
    buildIncidentState(buildReplacedDriverSos(), [
      waitForText('Who to call'),
      pressControl('Open full-screen map'),
    ]),
};
