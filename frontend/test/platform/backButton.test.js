import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Modal } from 'react-native';

import { createBookingServer, openPlaceSearch, openRideOptions } from '../support/booking';
import { buildSentCode } from '../support/factories/index';
import { createFakeServer } from '../support/fakeServer';
import { enterText, pressButton } from '../support/interactions';
import { openPlaceForm, openProfile } from '../support/profile';
import { renderApp } from '../support/renderApp';
import { raiseSos, renderTrip, SAFE_ROUTE, SOS_ROUTE } from '../support/sos';

// iOS's BackHandler is an empty stub, so both Jest projects run Android's.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

/** Android sends Back to the topmost open Modal, and to BackHandler only while there is none. */
function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

async function openCodeScreen() {
  const server = createFakeServer();
  server.setReply('POST /auth/otp/request', buildSentCode());
  server.setReply('POST /auth/otp/verify', { token: 'new-token', user: null });
  await renderApp({ server, user: null });
  await enterText('Mobile number', '90000 00001');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
});

describe('sign-in', () => {
  it('returns from the code to the typed number', async () => {
    await openCodeScreen();

    await pressHardwareBack();

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('90000 00001');
  });

  it('requires confirmation to discard the registration', async () => {
    await openCodeScreen();
    await enterText('6-digit code', '482916');
    await screen.findByLabelText('Full name');

    await pressHardwareBack();

    expect(screen.getByText('Use another number?')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  it('exits the app from Home', async () => {
    await renderApp();
    await screen.findByRole('button', { name: 'Where to?' });

    await pressHardwareBack();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  it('returns from the place search to Home', async () => {
    await renderApp({ server: createBookingServer() });
    await openPlaceSearch();

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('closes the ride options', async () => {
    await renderApp({ server: createBookingServer() });
    await openRideOptions();

    await pressHardwareBack();

    expect(screen.queryByText('Choose a ride')).toBeNull();
  });
});

describe('Profile', () => {
  it('closes the name sheet', async () => {
    await openProfile();
    await pressButton('Edit name');
    await screen.findByLabelText('Full name');

    await pressHardwareBack();

    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('keeps the name that was typed into the closed sheet', async () => {
    await openProfile();
    await pressButton('Edit name');
    await enterText('Full name', 'Ananya Iyer');
    await pressHardwareBack();

    await pressButton('Edit name');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ananya Iyer');
  });

  it('requires confirmation to discard typed text', async () => {
    await openPlaceForm();
    await enterText('Name', 'Gym');

    await pressHardwareBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the typed text when a second press closes the confirmation', async () => {
    await openPlaceForm();
    await enterText('Name', 'Gym');

    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });
});

describe('a sheet', () => {
  it('closes', async () => {
    await renderTrip();
    await pressButton('Cancel ride');
    await screen.findByText('Keep my ride');

    await pressHardwareBack();

    expect(screen.queryByText('Keep my ride')).toBeNull();
  });
});

describe('SOS', () => {
  it('closes the confirmation without raising an alert', async () => {
    const { server } = await renderTrip();
    await pressButton('SOS');
    await screen.findByText('Call 112 and send alert');

    await pressHardwareBack();

    expect(screen.queryByText('Call 112 and send alert')).toBeNull();
    expect(server.getRequests(SOS_ROUTE)).toEqual([]);
  });

  it('closes the SOS screen without ending the alert', async () => {
    const { server } = await renderTrip();
    await raiseSos();
    await screen.findByText('I’m safe now');

    await pressHardwareBack();

    expect(screen.queryByText('I’m safe now')).toBeNull();
    expect(server.getRequests(SAFE_ROUTE)).toEqual([]);
  });
});
