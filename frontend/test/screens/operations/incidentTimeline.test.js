import { screen, waitFor } from '@testing-library/react-native';

import { getDevice } from '../../../src/services/device';
import { buildIncident, buildIncidentEvent } from '../../support/factories/incidents';
import { buildWorkload } from '../../support/factories/index';
import { ErrorReply } from '../../support/fakeServer';
import {
  INCIDENT_ROUTE,
  openIncident,
  OPERATOR,
  renderAlerts,
} from '../../support/incidentScreens';
import { pressButton } from '../../support/interactions';
import { OPERATIONS_CHANGED } from '../../support/operations';

const RESOLUTION_ROUTE = 'POST /ops/incidents/incident-1/resolution';
const LATE_DELIVERY_TEXT = 'Pressed at 8:39 pm, received at 9:00 pm (21 min later)';

function buildLocalTime(time) {
  return new Date(`2027-01-10T${time}`).toISOString();
}

function buildRepeatedSos() {
  const raisedAt = buildLocalTime('21:00');
  return buildIncident({
    version: 2,
    createdAt: buildLocalTime('20:30'),
    raisedAt,
    receivedAt: raisedAt,
    events: [
      buildIncidentEvent({ at: buildLocalTime('20:30'), placeLabel: 'Indiranagar' }),
      buildIncidentEvent({ version: 2, at: raisedAt, placeLabel: 'Koramangala' }),
    ],
  });
}

function buildLateSos() {
  return buildIncident({ createdAt: buildLocalTime('21:00'), raisedAt: buildLocalTime('20:39') });
}

function openIncidentWithEvent(event) {
  return openIncident(buildIncident({ events: [buildIncidentEvent(event)] }));
}

async function repeatSos(server) {
  server.setReply(INCIDENT_ROUTE, buildRepeatedSos());
  await server.emit(OPERATIONS_CHANGED);
  await screen.findByText('Koramangala');
}

async function confirmOutdatedResolution() {
  const server = await openIncident();
  await pressButton('Resolve');
  server.setReply(RESOLUTION_ROUTE, new ErrorReply(409, 'incident_changed'));
  server.setReply(INCIDENT_ROUTE, buildRepeatedSos());
  await pressButton('Yes, resolve');
  await screen.findByText('This alert has changed');
  return server;
}

beforeEach(() => {
  jest.setSystemTime(new Date(buildLocalTime('21:02')));
});

describe('the timeline of an incident', () => {
  it('lists events and notes in order', async () => {
    const events = [
      buildIncidentEvent({ kind: 'check_unanswered', incidentType: 'route_deviation' }),
      buildIncidentEvent({ kind: 'taken', actor: OPERATOR }),
      buildIncidentEvent({ kind: 'note', actor: OPERATOR, text: 'No answer' }),
      buildIncidentEvent({ kind: 'marked_safe' }),
      buildIncidentEvent({ kind: 'check_unanswered', incidentType: 'early_ending' }),
    ];

    await openIncident(buildIncident({ events }));

    const entries = screen.getAllByText(/no reply$|^Alert taken$|^No answer$|^Marked herself/);
    expect(entries.map(({ props }) => props.children)).toEqual([
      'Off route, no reply',
      'Alert taken',
      'No answer',
      'Marked herself safe',
      'Ended early, no reply',
    ]);
  });

  it.each([
    ['raised', 'Left pickup without code, she says she is in it'],
    ['check_unanswered', 'Left pickup without code, no reply'],
  ])('titles a left_pickup event with kind=%s', async (kind, expectedTitle) => {
    await openIncidentWithEvent({ kind, incidentType: 'left_pickup' });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the coordinates of an event', async () => {
    await openIncidentWithEvent({ position: { lat: 12.97, lng: 77.64 } });

    expect(screen.getByText('12.97000, 77.64000')).toBeOnTheScreen();
  });

  it('dates an event of an earlier day', async () => {
    await openIncidentWithEvent({ at: new Date('2027-01-09T23:58').toISOString() });

    expect(screen.getByText('Sat 9 Jan')).toBeOnTheScreen();
  });

  it('shows both times of a late event', async () => {
    await openIncidentWithEvent({
      pressedAt: buildLocalTime('20:39'),
      at: buildLocalTime('21:00'),
    });

    expect(screen.getByText(LATE_DELIVERY_TEXT)).toBeOnTheScreen();
  });

  it('shows one time for an event that arrived within a minute', async () => {
    await openIncidentWithEvent({
      pressedAt: buildLocalTime('20:59:01'),
      at: buildLocalTime('21:00'),
    });

    expect(screen.queryByText(/^Pressed at/)).not.toBeOnTheScreen();
  });
});

describe('an SOS that arrived late', () => {
  it('shows both times in the list', async () => {
    await renderAlerts(buildLateSos());

    expect(await screen.findByText(LATE_DELIVERY_TEXT)).toBeOnTheScreen();
  });

  it('counts its age from the press', async () => {
    await renderAlerts(buildLateSos());

    expect(await screen.findByText('23 min ago')).toBeOnTheScreen();
  });
});

describe('a repeated alarm', () => {
  it('is marked as new', async () => {
    await renderAlerts(buildRepeatedSos());

    expect(await screen.findByText('New alarm. The first came at 8:30 pm.')).toBeOnTheScreen();
  });

  it('counts its age from the latest alarm', async () => {
    await renderAlerts(buildRepeatedSos());

    expect(await screen.findByText('2 min ago')).toBeOnTheScreen();
  });

  it('is not reported for a first alarm', async () => {
    await openIncident();

    expect(screen.queryByText(/^New alarm/)).not.toBeOnTheScreen();
  });

  it('plays on the screen of an acknowledged incident', async () => {
    const server = await openIncident(buildIncident({ status: 'acknowledged', owner: OPERATOR }));
    server.setReply('GET /ops/workload', buildWorkload({ untakenUrgentIncidentCount: 1 }));

    await repeatSos(server);

    await waitFor(() => expect(getDevice().alarm.startSound).toHaveBeenCalledTimes(1));
  });
});

describe('resolving an incident that has changed', () => {
  it('sends the version that was on screen when the sheet opened', async () => {
    const server = await openIncident();
    await pressButton('Resolve');
    await repeatSos(server);

    await pressButton('Yes, resolve');

    await waitFor(() =>
      expect(server.getRequests(RESOLUTION_ROUTE)[0].body).toEqual({ version: 1 }),
    );
  });

  it('repeats only the new event in the sheet', async () => {
    await confirmOutdatedResolution();

    await waitFor(() => expect(screen.getAllByText('Koramangala')).toHaveLength(2));
    expect(screen.getAllByText('Indiranagar')).toHaveLength(1);
  });

  it('removes the confirmation', async () => {
    await confirmOutdatedResolution();

    expect(screen.queryByRole('button', { name: 'Yes, resolve' })).not.toBeOnTheScreen();
  });

  it('sends the new version once the sheet is opened again', async () => {
    const server = await confirmOutdatedResolution();
    await screen.findAllByText('Koramangala');
    await pressButton('Back to the alert');

    await pressButton('Resolve');
    await pressButton('Yes, resolve');

    await waitFor(() =>
      expect(server.getRequests(RESOLUTION_ROUTE)[1].body).toEqual({ version: 2 }),
    );
  });
});
