import { act, screen, waitFor } from '@testing-library/react-native';

import { checkConnection } from '../../../src/stores/connectionStore';
import { disconnectServer } from '../../support/connection';
import { buildPastOffer, renderDriverApp } from '../../support/driver';
import { buildDriverProfile, buildPage } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const OFFLINE = { online: false };

describe('driver Home', () => {
  it.each([
    [null, 'You need to be verified'],
    ['pending', 'We’re checking your documents'],
    ['rejected', 'Your documents weren’t approved'],
  ])('disables the toggle with a reason when verification is %s', async (verification, title) => {
    await renderDriverApp({ profile: { ...OFFLINE, verification } });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
  });

  it('shows that approval was withdrawn', async () => {
    await renderDriverApp({
      profile: { ...OFFLINE, verification: 'rejected', isApprovalWithdrawn: true },
    });

    expect(await screen.findByText('Your approval was withdrawn')).toBeOnTheScreen();
  });

  it('explains being taken offline after missed offers', async () => {
    const { server } = await renderDriverApp();
    await screen.findByText('You’re online');
    server.setReply(
      'GET /driver/profile',
      buildDriverProfile({ ...OFFLINE, offlineReason: 'offers_missed' }),
    );

    await server.emit({ type: 'data.changed', topic: 'driver' });

    expect(await screen.findByText(/You missed 3 requests in a row/)).toBeOnTheScreen();
  });

  it('sends the position after the driver goes online', async () => {
    const { server } = await renderDriverApp({
      profile: OFFLINE,
      location: { lat: 12.9, lng: 77.6 },
    });
    await server.emit();

    await pressByRole('switch', 'Online');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getSocketMessages('driver.ping')).toMatchObject([{ lat: 12.9, lng: 77.6 }]),
    );
  });

  it('stops location updates when the driver goes offline', async () => {
    const { device } = await renderDriverApp();
    const stopUpdates = jest.spyOn(device.location, 'stopUpdates');

    await pressByRole('switch', 'Online');

    await waitFor(() => expect(stopUpdates).toHaveBeenCalled());
  });

  it('stays offline with an error when the request fails', async () => {
    await renderDriverApp({
      profile: OFFLINE,
      replies: { 'PUT /driver/availability': failConnection },
    });

    await pressByRole('switch', 'Online');

    expect(await screen.findByText(/We can’t reach Vahini/)).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('hides the online status while the server is unreachable', async () => {
    const { server } = await renderDriverApp();
    await screen.findByText('You’re online');
    server.isReachable = false;

    await act(checkConnection);

    expect(screen.getByText('Can’t connect')).toBeOnTheScreen();
    expect(screen.queryByText('You’re online')).not.toBeOnTheScreen();
  });

  it('shows the lost connection in the header, where the sheet cannot cover it', async () => {
    const { server } = await renderDriverApp();

    await disconnectServer(server);

    expect(screen.getByRole('button', { name: 'No connection, Retry' })).toBeOnTheScreen();
  });

  it('explains background location before the permission request', async () => {
    await renderDriverApp({ profile: OFFLINE, location: { permission: 'undetermined' } });

    await pressByRole('switch', 'Online');
    await screen.findByText(/even when the app is closed/);
    await pressButton('Continue');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('offers Settings instead of going online when location is denied', async () => {
    const { server } = await renderDriverApp({
      profile: OFFLINE,
      location: { permission: 'denied' },
    });

    await pressByRole('switch', 'Online');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(server.getRequests('PUT /driver/availability')).toEqual([]);
  });

  it('warns an online driver who has no location permission', async () => {
    await renderDriverApp({ location: { permission: 'denied' } });

    expect(await screen.findByText(/no longer has your precise location/)).toBeOnTheScreen();
  });

  it('shows today’s earnings', async () => {
    await renderDriverApp({
      replies: { 'GET /driver/earnings/today': { amount: 1245, netAmount: 1121, tripCount: 7 } },
    });

    expect(await screen.findByText('₹1,121')).toBeOnTheScreen();
  });

  it('opens Earnings from today’s summary', async () => {
    await renderDriverApp();

    await pressButton('See your earnings');

    expect(await screen.findByRole('tab', { name: 'Earnings', selected: true })).toBeOnTheScreen();
  });

  it('loads the earnings again after a failure', async () => {
    const { server } = await renderDriverApp({
      replies: { 'GET /driver/earnings/today': failConnection },
    });
    await screen.findByText('Today’s earnings didn’t load');
    server.setReply('GET /driver/earnings/today', { amount: 90, netAmount: 90, tripCount: 1 });

    await pressButton('Try again');

    expect(await screen.findByText('₹90')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'declined' }, 'Declined'],
    [{ status: 'expired' }, 'Missed'],
    [{ status: 'withdrawn' }, 'Cancelled'],
    [{ status: 'finished', rideStatus: 'cancelled' }, 'Cancelled'],
    [{ status: 'finished', rideStatus: 'completed', paymentStatus: 'paid' }, 'Paid'],
    [{ status: 'finished', rideStatus: 'completed', paymentStatus: 'failed' }, 'Not paid'],
  ])('labels a past request with %j as %s', async (fields, label) => {
    await renderDriverApp({
      replies: { 'GET /driver/requests': buildPage([buildPastOffer(fields)]) },
    });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('lists older requests under See all', async () => {
    const offers = ['Hebbal', 'Ulsoor', 'Ejipura', 'Jayanagar'].map((dropArea) =>
      buildPastOffer({ rideId: dropArea, dropArea }),
    );
    await renderDriverApp({ replies: { 'GET /driver/requests': buildPage(offers) } });

    await pressButton('See all');

    expect(await screen.findByText('Domlur to Jayanagar')).toBeOnTheScreen();
  });
});
