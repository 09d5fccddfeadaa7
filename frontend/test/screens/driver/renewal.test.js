import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildDocument, buildRenewal } from '../../support/factories/documents';
import { buildDriverProfile } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const RENEWAL_ROUTE = 'POST /driver/renewals';
const EXPIRING = { status: 'expiring', validUntil: '2027-01-28' };
const EXPIRED = { status: 'expired', validUntil: '2027-01-04' };
const REJECTED_RENEWAL = buildRenewal({ status: 'rejected', reason: 'The date is blurred.' });

function launchApp(record, replies) {
  return renderDriverApp({ profile: { documents: [buildDocument(record)] }, replies });
}

async function sendRenewal(reply) {
  const app = await launchApp(EXPIRING, { [RENEWAL_ROUTE]: reply });
  await pressButton('Renew now');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake', busy: false });
  await pressButton('Send for review');
  return app;
}

describe('documents on Home', () => {
  it.each([
    ['expiring', EXPIRING, /^Driving licence is valid until 28 Jan 2027/],
    ['expired', EXPIRED, /^Driving licence has expired. You can’t go online or reserve/],
    ['expired and in review', { ...EXPIRED, renewal: buildRenewal() }, /once we’ve approved/],
    ['rejected', { ...EXPIRING, renewal: REJECTED_RENEWAL }, /accepted. The date is blurred/],
  ])('explains a licence that is %s', async (_stage, record, message) => {
    await launchApp(record);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('names the document that the server refuses', async () => {
    const refusal = new ErrorReply(403, 'document_expired', { document: 'insurance' });
    await renderDriverApp({
      profile: { online: false },
      replies: { 'PUT /driver/availability': refusal },
    });

    await pressByRole('switch', 'Online');

    expect(await screen.findByText(/^Insurance has expired/)).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  it('uploads the photo and returns to Home', async () => {
    const documents = [buildDocument({ ...EXPIRING, renewal: buildRenewal() })];

    const { server } = await sendRenewal(buildDriverProfile({ online: true, documents }));

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
    expect(server.getRequests(RENEWAL_ROUTE)[0].body).toEqual({
      document: 'licence',
      photo: 'licence-1',
    });
  });

  it('reports a failed upload although an earlier renewal is pending', async () => {
    await launchApp({ ...EXPIRING, renewal: buildRenewal() }, { [RENEWAL_ROUTE]: failConnection });
    await pressByRole('tab', 'Profile');
    await pressButton(/^Driving licence/);
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Retake', busy: false });

    await pressButton('Send for review');

    expect(await screen.findByText(/Your photo is saved on this phone/)).toBeOnTheScreen();
  });

  it('keeps the photo after a failed upload', async () => {
    await sendRenewal(failConnection);

    await screen.findByText(/Your photo is saved on this phone/);
    expect(screen.getByLabelText('Photo of your new document')).toBeOnTheScreen();
  });
});

describe('driver Profile', () => {
  it.each([
    ['Valid until 31 Mar 2031', {}],
    ['Was valid until 4 Jan 2027', EXPIRED],
    ['Not recorded', { status: 'not_recorded', validUntil: null }],
  ])('shows "%s"', async (validity, record) => {
    await launchApp(record);

    await pressByRole('tab', 'Profile');

    expect(await screen.findByText(validity)).toBeOnTheScreen();
  });

  it('saves the vehicle colour', async () => {
    const vehicle = { ...buildDriverProfile().vehicle, colour: 'blue' };
    const { server } = await launchApp(
      {},
      { 'PUT /driver/preferences': buildDriverProfile({ vehicle }) },
    );
    await pressByRole('tab', 'Profile');
    await pressButton(/^Colour/);

    await pressByRole('radio', 'Blue');

    await screen.findByRole('button', { name: /Blue/ });
    expect(server.getRequests('PUT /driver/preferences')[0].body).toEqual({
      vehicleColour: 'blue',
    });
  });
});
