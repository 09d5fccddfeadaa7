import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { GUEST } from '../../../support/factories/guest';
import { buildIncident, REPORTER } from '../../../support/factories/incidents';
import { buildSafetyCheck, buildSos, buildStartedRide } from '../../../support/factories/index';
import { openIncident, renderAlerts } from '../../../support/incidentScreens';
import { pressButton } from '../../../support/interactions';
import { acceptSos, POSITION_ROUTE, raiseSos, renderTrip, SOS_ROUTE } from '../../../support/sos';
import { advanceTime } from '../../../support/timers';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

async function raiseSosForGuest() {
  const { server } = await renderTrip({ ride: buildStartedRide({ guest: GUEST }) });
  acceptSos(server, buildSos({ guestName: 'Kamala' }));
  await raiseSos();
  await screen.findByText('Waiting for someone to see it');
  return server;
}

describe('a safety check on a guest’s ride', () => {
  it.each([
    ['long_stop', 'Is Kamala okay?'],
    ['left_pickup', 'Is Kamala in this vehicle?'],
  ])('asks about the guest for trigger=%s', async (trigger, expectedTitle) => {
    await renderTrip({
      ride: buildStartedRide({ guest: GUEST }),
      safetyState: { check: buildSafetyCheck({ trigger, guestName: 'Kamala' }) },
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('the booker’s SOS', () => {
  it('is sent without a position', async () => {
    const server = await raiseSosForGuest();

    expect(server.getRequests(SOS_ROUTE)).toMatchObject([{ body: { position: null } }]);
  });

  it('starts no position tracking', async () => {
    const server = await raiseSosForGuest();

    await advanceTime(11_000);

    expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
  });

  it('has no row for the phone’s location', async () => {
    await raiseSosForGuest();

    expect(screen.queryByText('Your location')).not.toBeOnTheScreen();
  });
});

describe('an incident on a guest’s ride', () => {
  it('dials the guest from the queue', async () => {
    await renderAlerts(buildIncident({ guest: GUEST }));

    await pressButton('Call guest');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919845012345');
  });

  it.each([
    ['passenger', /^Guest · Call first/],
    ['driver', /^Driver · Call first/],
  ])('marks one first call for reporter.role=%s', async (role, expectedText) => {
    await openIncident(buildIncident({ guest: GUEST, reporter: { ...REPORTER, role } }));

    expect(screen.getByText(/Call first/)).toHaveTextContent(expectedText);
  });

  it('reports the SMS to the booker if isRaisedByGuest', async () => {
    await openIncident(buildIncident({ guest: GUEST, isRaisedByGuest: true }));

    expect(screen.getByText('The booker has been texted')).toBeOnTheScreen();
  });
});
