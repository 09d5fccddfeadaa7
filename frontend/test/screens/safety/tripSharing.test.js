import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildSafetyState,
  buildSos,
  buildStartedRide,
} from '../../support/factories/index';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole, pressByText } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

const LINK_URL = 'https://vahini.test/trip?t=abc';
const LINKS_PATH = '/rides/ride-1/share-links';

async function renderTrip({ activeLinkCount, sos = null }) {
  const server = createFakeServer();
  server.setReply(`GET ${LINKS_PATH}`, { activeLinkCount });
  server.setReply('GET /safety', buildSafetyState({ sos }));
  server.setReply(`POST ${LINKS_PATH}`, { url: LINK_URL });
  server.setReply(`DELETE ${LINKS_PATH}`, null);
  await renderApp({ server, ride: buildStartedRide() });
  return server;
}

describe('Share trip', () => {
  it('passes the link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderTrip({ activeLinkCount: 0 });

    await pressButton('Share trip');

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith(
        { title: 'My Vahini trip', message: `Follow my Vahini trip live: ${LINK_URL}` },
        { subject: 'My Vahini trip' },
      ),
    );
  });

  it('shows the link when the share sheet fails to open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('no share sheet'));
    await renderTrip({ activeLinkCount: 0 });

    await pressButton('Share trip');

    expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
  });

  it('offers Share trip again after Stop sharing', async () => {
    const server = await renderTrip({ activeLinkCount: 1 });
    await pressButton('Sharing');
    server.setReply(`GET ${LINKS_PATH}`, { activeLinkCount: 0 });

    await pressButton('Stop sharing');

    expect(await screen.findByRole('button', { name: 'Share trip' })).toBeOnTheScreen();
  });

  it("shows a notice when the contact's link stays valid after the revocation", async () => {
    await renderTrip({ activeLinkCount: 1, sos: buildSos({ contactAlertStatus: 'sent' }) });
    await pressButton('Sharing');

    await pressButton('Stop sharing');

    expect(await screen.findByText(/except with your emergency contact/)).toBeOnTheScreen();
  });

  it('keeps the sheet open with an error when the revocation fails', async () => {
    const server = await renderTrip({ activeLinkCount: 1 });
    server.setReply(`DELETE ${LINKS_PATH}`, failConnection);
    await pressButton('Sharing');

    await pressButton('Stop sharing');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('Your live link is on')).toBeOnTheScreen();
  });
});

describe('Stop sharing after the ride', () => {
  const STOP_BUTTON = { name: 'Stop sharing' };

  function createServerWithLink() {
    const server = createFakeServer();
    server.setReply(`GET ${LINKS_PATH}`, { activeLinkCount: 1 });
    server.setReply(`DELETE ${LINKS_PATH}`, null);
    return server;
  }

  async function openRideDetail() {
    const ride = buildCompletedRide({ payment: buildPayment({ status: 'paid' }) });
    const server = createServerWithLink();
    server.setReply('GET /rides', buildPage([ride]));
    await renderApp({ server, ride });
    await pressByRole('tab', 'Rides');
    await pressByText(ride.drop.label);
    await screen.findByRole('button', STOP_BUTTON);
    return server;
  }

  it('is offered on the payment screen', async () => {
    await renderApp({ server: createServerWithLink(), ride: buildCompletedRide() });

    expect(await screen.findByRole('button', STOP_BUTTON)).toBeOnTheScreen();
  });

  it('revokes the links from Ride detail', async () => {
    const server = await openRideDetail();

    await pressButton('Stop sharing');

    expect(await screen.findByText('Sharing stopped')).toBeOnTheScreen();
    expect(server.getRequests(`DELETE ${LINKS_PATH}`)).toHaveLength(1);
  });

  it('stays available when the revocation fails', async () => {
    const server = await openRideDetail();
    server.setReply(`DELETE ${LINKS_PATH}`, failConnection);

    await pressButton('Stop sharing');

    expect(await screen.findByText(/We can’t reach Vahini/)).toBeOnTheScreen();
    expect(screen.getByRole('button', STOP_BUTTON)).toBeEnabled();
  });

  it('disappears once the links have expired', async () => {
    const server = await openRideDetail();
    server.setReply(`GET ${LINKS_PATH}`, { activeLinkCount: 0 });

    await advanceTime(60_000);

    expect(screen.queryByRole('button', STOP_BUTTON)).not.toBeOnTheScreen();
  });
});
