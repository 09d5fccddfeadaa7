import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getDevice } from '../../../src/services/device';
import {
  buildIncident,
  buildIncidentEvent,
  buildIncidentPage,
} from '../../support/factories/incidents';
import { buildPage, buildTime, buildWorkload } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import {
  INCIDENT_ROUTE,
  openIncident,
  OPERATOR,
  renderAlerts,
} from '../../support/incidentScreens';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';

const NOTE_ROUTE = 'POST /ops/incidents/incident-1/notes';
const ALARM_REPLIES = { 'GET /ops/workload': buildWorkload({ untakenUrgentIncidentCount: 1 }) };

function setActionReply(server, action, updatedIncident) {
  server.setReply(`POST /ops/incidents/incident-1/${action}`, () => {
    server.setReply(INCIDENT_ROUTE, updatedIncident);
    return updatedIncident;
  });
}

async function saveNote(text) {
  await enterText('Add a note', text);
  await pressButton('Save note');
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
});

describe('IncidentQueueScreen', () => {
  it('lists a new SOS when the server announces a change', async () => {
    const server = await renderConsole({});
    await screen.findByText('No safety alerts');
    server.setReply('GET /ops/incidents', buildIncidentPage([buildIncident()]));

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByText('SOS pressed')).toBeOnTheScreen();
  });

  it('calls the reporter', async () => {
    await renderAlerts();

    await pressButton('Call passenger');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000001');
  });

  it('filters by status', async () => {
    const pages = { undefined: buildIncidentPage([buildIncident()]), resolved: buildPage() };
    await renderConsole({ 'GET /ops/incidents': ({ params }) => pages[params.status] });

    await pressButton('Resolved');

    expect(await screen.findByText('Nothing resolved yet')).toBeOnTheScreen();
  });

  it('shows that the reporter is marked safe', async () => {
    await renderAlerts(buildIncident({ markedSafeAt: buildTime() }));

    expect(await screen.findByText(/^She marked herself safe at/)).toBeOnTheScreen();
  });
});

describe('incident alarm', () => {
  it('plays on another tab when an urgent incident opens', async () => {
    const server = await renderConsole({});
    await pressByRole('tab', 'Drivers');
    server.setReply('GET /ops/workload', buildWorkload({ untakenUrgentIncidentCount: 1 }));

    await server.emit(OPERATIONS_CHANGED);

    await waitFor(() => expect(getDevice().alarm.startSound).toHaveBeenCalledTimes(1));
  });

  it('stays silent for a low-priority incident', async () => {
    await renderConsole({
      'GET /ops/workload': buildWorkload({
        unresolvedIncidentCount: 1,
        untakenUrgentIncidentCount: 0,
      }),
    });

    await screen.findByRole('tab', { name: 'Alerts, 1 waiting' });

    expect(getDevice().alarm.startSound).not.toHaveBeenCalled();
  });

  it('stops once the incident is acknowledged', async () => {
    const server = await renderConsole(ALARM_REPLIES);
    await waitFor(() => expect(getDevice().alarm.startSound).toHaveBeenCalled());
    server.setReply('GET /ops/workload', buildWorkload({ untakenUrgentIncidentCount: 0 }));

    await server.emit(OPERATIONS_CHANGED);

    await waitFor(() => expect(getDevice().alarm.stopSound).toHaveBeenCalledTimes(1));
  });

  it('shows no banner on the incident that triggered it', async () => {
    await openIncident(buildIncident(), ALARM_REPLIES);

    expect(screen.queryByText(/needs? an owner/)).not.toBeOnTheScreen();
  });

  it('shows the banner on an incident when another incident triggered it', async () => {
    await openIncident(buildIncident({ status: 'acknowledged', owner: OPERATOR }), ALARM_REPLIES);

    expect(await screen.findByText('An urgent alert needs an owner')).toBeOnTheScreen();
  });

  it('opens Alerts from the banner of another tab', async () => {
    await renderConsole(ALARM_REPLIES);
    await pressByRole('tab', 'Drivers');

    await pressButton('An urgent alert needs an owner');

    expect(screen.getByRole('tab', { name: 'Alerts' })).toBeSelected();
  });
});

describe('IncidentScreen', () => {
  it('tells the operator to call a contact whose SMS failed', async () => {
    await openIncident(buildIncident({ contactAlertStatus: 'failed' }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'We couldn’t text her emergency contact. Call them.',
    );
  });

  it('calls the emergency contact', async () => {
    await openIncident();

    await pressButton('Call Amma');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000009');
  });

  it('makes calling the reporter the owner’s main action', async () => {
    await openIncident(buildIncident({ status: 'acknowledged', owner: OPERATOR }));

    await pressButton('Call passenger');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000001');
  });

  it('assigns the incident to the operator', async () => {
    const server = await openIncident();
    setActionReply(server, 'ownership', buildIncident({ status: 'acknowledged', owner: OPERATOR }));

    await pressButton('Take this alert');

    expect(await screen.findByText('Taken by you')).toBeOnTheScreen();
  });

  it('shows a saved note with its author', async () => {
    const note = buildIncidentEvent({ kind: 'note', actor: OPERATOR, text: 'She is home.' });
    await openIncident(buildIncident(), { [NOTE_ROUTE]: buildIncident({ events: [note] }) });

    await saveNote('She is home.');

    expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
  });

  it('keeps the text of a note that could not be saved', async () => {
    await openIncident(buildIncident(), { [NOTE_ROUTE]: failConnection });

    await saveNote('She is home.');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('She is home.');
  });

  it('resolves after a confirmation', async () => {
    const server = await openIncident();
    setActionReply(
      server,
      'resolution',
      buildIncident({ status: 'resolved', resolvedAt: buildTime() }),
    );

    await pressButton('Resolve');
    await pressButton('Yes, resolve');

    expect(await screen.findByText(/^Resolved .+, /)).toBeOnTheScreen();
  });

  it('warns that resolving a different-driver incident lets the driver go online', async () => {
    await openIncident(buildIncident({ incidentType: 'different_driver', priority: 1 }));

    await pressButton('Resolve');

    expect(screen.getByText(/^Resolving lets Lakshmi Gowda go online again/)).toBeOnTheScreen();
  });

  it('shows the chat of the ride', async () => {
    const message = {
      id: 'message-1',
      senderId: 'driver-1',
      text: 'At gate 2',
      preset: null,
      at: buildTime(),
    };

    await openIncident(buildIncident(), { 'GET /rides/ride-1/messages': [message] });

    expect(await screen.findByText('At gate 2')).toBeOnTheScreen();
  });
});
