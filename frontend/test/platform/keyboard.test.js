import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
} from 'react-native';

import { createBookingServer, openPlaceSearch, typeDestination } from '../support/booking';
import { buildSafetyCheck, buildSentCode } from '../support/factories/index';
import { createFakeServer } from '../support/fakeServer';
import { enterText, pressButton } from '../support/interactions';
import { openPlaceForm } from '../support/profile';
import { renderApp } from '../support/renderApp';
import { renderTrip, updateSafetyState } from '../support/sos';

const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const KEYBOARD_FRAME = { screenX: 0, screenY: 500, width: 390, height: 300 };
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

function getAncestor(type, text) {
  return screen.UNSAFE_getAllByType(type).findLast((element) => within(element).queryByText(text));
}

/** Opens the keyboard, and returns the view that must keep `text` above it. */
async function showKeyboardBelow(text) {
  await screen.findByText(text);
  const view = getAncestor(KeyboardAvoidingView, text).find(({ type }) => type === 'View');
  await act(async () => {
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: SCREEN_LAYOUT } });
    DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates: KEYBOARD_FRAME });
  });
  return view;
}

async function submitPhone(text) {
  const server = createFakeServer();
  server.setReply('POST /auth/otp/request', buildSentCode());
  await renderApp({ server, user: null });
  await enterText('Mobile number', text);
  await pressButton('Send code');
}

beforeEach(() => {
  jest.spyOn(Keyboard, 'dismiss');
});
afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})));

describe('sign-in', () => {
  it('keeps Send code above the keyboard', async () => {
    await renderApp({ user: null });

    expect(await showKeyboardBelow('Send code')).toHaveStyle({ paddingBottom: 300 });
  });

  it('dismisses the keyboard before the code screen opens', async () => {
    await submitPhone('90000 00001');

    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  it('keeps the keyboard open for an invalid number', async () => {
    await submitPhone('9000');

    expect(Keyboard.dismiss).not.toHaveBeenCalled();
  });
});

describe('booking', () => {
  it('selects a result on the first tap while the keyboard is open', async () => {
    await renderApp({ server: createBookingServer() });
    await openPlaceSearch();

    await typeDestination('forum');
    await screen.findByRole('button', { name: /Forum Mall/ });

    expect(getAncestor(ScrollView, 'Koramangala').props.keyboardShouldPersistTaps).toBe('handled');
  });
});

describe('Profile', () => {
  it('keeps Save 12 points above the keyboard', async () => {
    await openPlaceForm();

    expect(await showKeyboardBelow(/^Save/)).toHaveStyle({ paddingBottom: 312 });
  });

  it('dismisses the keyboard before the discard confirmation', async () => {
    await openPlaceForm();
    await enterText('Name', 'Gym');

    await pressButton('Back');

    expect(Keyboard.dismiss).toHaveBeenCalled();
  });
});

describe('a sheet', () => {
  it('stays above the keyboard', async () => {
    await renderTrip();
    await pressButton('Cancel ride');

    expect(await showKeyboardBelow('Keep my ride')).toHaveStyle({ paddingBottom: 300 });
  });
});

describe('safety', () => {
  it('dismisses the keyboard when the SOS sheet opens', async () => {
    await renderTrip();

    await pressButton('SOS');

    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  it('dismisses the keyboard when a safety check arrives', async () => {
    const { server } = await renderTrip();

    await updateSafetyState(server, { sosRideId: 'ride-1', check: buildSafetyCheck() });
    await screen.findByText('Are you okay?');

    expect(Keyboard.dismiss).toHaveBeenCalled();
  });
});
