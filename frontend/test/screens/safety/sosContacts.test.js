import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildContactAlert,
  KAVYA,
  LANDLINE_CONTACT,
  MEERA,
  RAVI,
} from '../../support/factories/contacts';
import { buildSos, buildUser } from '../../support/factories/index';
import { timeOut } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { acceptSos, raiseSos, renderTrip, SOS_ROUTE } from '../../support/sos';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

function renderTripWithContacts(emergencyContacts = [MEERA, KAVYA, RAVI]) {
  return renderTrip({ user: buildUser({ emergencyContacts }) });
}

async function raisePartlyDeliveredSos() {
  const { server } = await renderTripWithContacts();
  const contactAlerts = [
    buildContactAlert(MEERA, 'sent'),
    buildContactAlert(KAVYA, 'queued'),
    buildContactAlert(RAVI, 'failed'),
  ];
  acceptSos(server, buildSos({ contactAlerts }));
  await raiseSos();
  await screen.findByText('SOS link sent by SMS');
}

function getSmsRecipients() {
  return Linking.openURL.mock.lastCall[0].match(/\+\d+/g);
}

describe('an SOS with several contacts', () => {
  it('names them in the confirmation', async () => {
    await renderTripWithContacts();

    await pressButton('SOS');

    expect(screen.getByText(/alert Meera, Kavya, Ravi and the Vahini safety/)).toBeOnTheScreen();
  });

  it('shows the delivery status of each', async () => {
    await raisePartlyDeliveredSos();

    expect(screen.getByText('Our SMS is waiting to go out')).toBeOnTheScreen();
    expect(screen.getByText('Our SMS failed. Send one yourself.')).toBeOnTheScreen();
  });

  it('addresses the prepared SMS to those not yet reached', async () => {
    await raisePartlyDeliveredSos();

    await pressButton('Send SMS');

    expect(getSmsRecipients()).toEqual(['+919000000008', '+919000000007']);
  });

  it('omits a landline from the prepared SMS', async () => {
    const { server } = await renderTripWithContacts([LANDLINE_CONTACT, KAVYA]);
    server.setReply(SOS_ROUTE, timeOut);
    await raiseSos();

    await pressButton('Send SMS');

    expect(getSmsRecipients()).toEqual(['+919000000008']);
  });
});
