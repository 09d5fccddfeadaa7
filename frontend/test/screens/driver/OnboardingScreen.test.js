import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';

import { useOnboardingStore } from '../../../src/stores/onboardingStore';
import { renderDriverApp } from '../../support/driver';
import { buildDriverProfile } from '../../support/factories/index';
import { createFakeCamera } from '../../support/fakeCamera';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';

const UPLOAD_ROUTE = 'POST /driver/documents';
const NEW_DRIVER = { verification: null, vehicle: null };
const REJECTED = {
  verification: 'rejected',
  rejectionReason: 'The selfie is too dark.',
  rejectedParts: ['selfie'],
};
const PENDING_PROFILE = buildDriverProfile({ verification: 'pending' });

async function launchApp({
  profile = NEW_DRIVER,
  uploadReply = PENDING_PROFILE,
  camera = createFakeCamera(),
} = {}) {
  const { server } = await renderDriverApp({
    profile: { online: false, ...profile },
    replies: { [UPLOAD_ROUTE]: uploadReply },
    camera,
  });
  return { server, camera };
}

/** Simulates process termination: clears in-memory state and keeps persisted state. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await useOnboardingStore.setState(useOnboardingStore.getInitialState());
  await AsyncStorage.multiSet(entries);
}

async function acceptNewPhoto() {
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake', busy: false });
  await pressButton('Use this photo');
}

async function openVehicleStep() {
  await pressButton('Start verification');
  await acceptNewPhoto();
  await acceptNewPhoto();
  await acceptNewPhoto();
}

async function enterVehicle(plate) {
  await pressByRole('radio', 'Mini');
  await pressByRole('radio', 'White');
  await enterText('Make and model', ' Tata Tiago ');
  await enterText('Number plate', plate);
  await pressButton('Continue');
}

async function resubmitSelfie() {
  await pressButton('Fix and send again');
  await acceptNewPhoto();
  await pressButton('Send for review');
}

async function killAppDuringSelfie() {
  const { camera } = await launchApp();
  await pressButton('Start verification');
  await acceptNewPhoto();
  await acceptNewPhoto();
  camera.capturePhoto.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');
  await waitFor(() => expect(camera.capturePhoto).toHaveBeenCalledWith('selfie'));
  await killApp();
  return camera;
}

describe('application', () => {
  it('uploads four photos and the normalized vehicle', async () => {
    const { server } = await launchApp();
    await openVehicleStep();
    await enterVehicle('ka-05 mn ४८२१');
    await acceptNewPhoto();

    await pressButton('Send for review');

    await screen.findByText('We’re checking your documents');
    expect(server.getRequests(UPLOAD_ROUTE)[0].body).toEqual({
      licence: 'licence-1',
      id: 'id-2',
      selfie: 'selfie-3',
      registration: 'registration-4',
      vehicleType: 'mini',
      vehicleModel: 'Tata Tiago',
      plate: 'KA05MN4821',
      vehicleColour: 'white',
    });
  });

  it('requires a colour', async () => {
    await launchApp();
    await openVehicleStep();

    await pressButton('Continue');

    expect(screen.getByText('Choose your vehicle’s colour.')).toBeOnTheScreen();
  });

  it('uploads a released draft, which has no colour', async () => {
    const state = {
      parts: ['registration'],
      stepIndex: 2,
      photoIds: { registration: 'registration-1' },
      vehicle: { type: 'mini', model: 'Tata Tiago', plate: 'KA05MN4821' },
      capturingPart: null,
      hasRecentSubmission: false,
    };
    await AsyncStorage.setItem('onboardingDraft', JSON.stringify({ state, version: 0 }));
    const { server } = await launchApp({
      profile: { ...REJECTED, rejectedParts: ['registration'] },
    });
    await pressButton('Fix and send again');

    await pressButton('Send for review');

    await screen.findByText('We’re checking your documents');
    expect(server.getRequests(UPLOAD_ROUTE)[0].body).toEqual({
      registration: 'registration-1',
      vehicleType: 'mini',
      vehicleModel: 'Tata Tiago',
      plate: 'KA05MN4821',
    });
  });

  it('shows an error beside an invalid plate', async () => {
    await launchApp();
    await openVehicleStep();

    await enterVehicle('KA1');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter the 4 to 12 letters and digits on your plate.',
    );
  });

  it('focuses an invalid plate', async () => {
    await launchApp();
    await openVehicleStep();

    await enterVehicle('KA1');

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe('Number plate');
  });

  it('returns to the summary after one photo is replaced', async () => {
    await launchApp();
    await openVehicleStep();
    await enterVehicle('KA05MN4821');
    await acceptNewPhoto();
    await pressButton('Driving licence');

    await pressButton('Use this photo');

    expect(await screen.findByText('Check and send')).toBeOnTheScreen();
  });

  it('returns to the previous step with Back', async () => {
    await launchApp();
    await pressButton('Start verification');
    await acceptNewPhoto();

    await pressButton('Back');

    expect(await screen.findByLabelText('Photo of your driving licence')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('deletes the photo that a retake replaces', async () => {
    const { camera } = await launchApp();
    await pressButton('Start verification');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Retake', busy: false });

    await pressButton('Retake');

    await waitFor(() => expect([...camera.photoIds]).toEqual(['licence-2']));
  });

  it('offers Settings when the permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { camera } = await launchApp();
    camera.requestPermission.mockResolvedValue('denied');
    await pressButton('Start verification');

    await pressButton('Take photo');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('reports a failed capture', async () => {
    const { camera } = await launchApp();
    camera.capturePhoto.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Start verification');

    await pressButton('Take photo');

    expect(await screen.findByText(/We couldn’t take that photo/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('restores the ID photo when the app is killed during the third capture', async () => {
    const camera = await killAppDuringSelfie();
    await launchApp({ camera });
    await screen.findByText('3 of 4');

    await pressButton('Back');

    expect(await screen.findByLabelText('Photo of your ID document')).toBeOnTheScreen();
  });

  it('restores the licence photo when the app is killed during the third capture', async () => {
    const camera = await killAppDuringSelfie();
    await launchApp({ camera });
    await screen.findByText('3 of 4');
    await pressButton('Back');
    await screen.findByText('2 of 4');

    await pressButton('Back');

    expect(await screen.findByLabelText('Photo of your driving licence')).toBeOnTheScreen();
  });

  it('recovers the photo that was taken while the app was killed', async () => {
    const camera = await killAppDuringSelfie();
    camera.recoverPhoto.mockResolvedValue('recovered-selfie');

    await launchApp({ camera });

    expect(await screen.findByLabelText('Your selfie photo')).toBeOnTheScreen();
  });

  it('restores the vehicle form after a restart', async () => {
    const { camera } = await launchApp();
    await openVehicleStep();
    await enterVehicle('KA0');
    await killApp();

    await launchApp({ camera });
    await pressButton('Continue verification');

    expect(await screen.findByLabelText('Number plate')).toHaveDisplayValue('KA0');
  });

  it('deletes the photos at sign-out', async () => {
    const { server, camera } = await launchApp();
    await pressButton('Start verification');
    await acceptNewPhoto();

    await server.closeSocket(4401);

    await screen.findByLabelText('Mobile number');
    expect(camera.photoIds.size).toBe(0);
  });
});

describe('upload', () => {
  it('sends only the rejected part', async () => {
    const { server } = await launchApp({ profile: REJECTED });

    await resubmitSelfie();

    await screen.findByText('We’re checking your documents');
    expect(server.getRequests(UPLOAD_ROUTE)[0].body).toEqual({ selfie: 'selfie-1' });
  });

  it('deletes the photos after a successful upload', async () => {
    const { camera } = await launchApp({ profile: REJECTED });

    await resubmitSelfie();

    await screen.findByText('We’re checking your documents');
    expect(camera.photoIds.size).toBe(0);
  });

  it('retries automatically after a connection failure', async () => {
    const uploadReply = jest.fn(() => PENDING_PROFILE).mockImplementationOnce(failConnection);
    await launchApp({ profile: REJECTED, uploadReply });

    await resubmitSelfie();

    expect(await screen.findByText('We’re checking your documents')).toBeOnTheScreen();
  });

  it('keeps the photos when it fails', async () => {
    const { camera } = await launchApp({ profile: REJECTED, uploadReply: failConnection });

    await resubmitSelfie();

    await screen.findByRole('button', { name: 'Try again' });
    expect([...camera.photoIds]).toEqual(['selfie-1']);
  });

  it('names the photo that the server cannot read', async () => {
    const uploadReply = new ErrorReply(422, 'invalid_image', { part: 'selfie' });
    await launchApp({ profile: REJECTED, uploadReply });

    await resubmitSelfie();

    expect(await screen.findByText(/Tap “Selfie” to retake it/)).toBeOnTheScreen();
  });

  it('warns an approved driver that a replacement sets the status to offline', async () => {
    await launchApp({ profile: { verification: 'approved' } });
    await pressByRole('tab', 'Profile');
    await pressButton(/Vehicle and documents/);

    await pressButton('Driving licence');
    await acceptNewPhoto();

    expect(await screen.findByText(/you stay offline until we’ve approved it/)).toBeOnTheScreen();
  });
});
