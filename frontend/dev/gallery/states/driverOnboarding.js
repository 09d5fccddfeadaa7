import { pressControl, selectTab, typeText, waitForText } from '../steps';
import { PENDING, ErrorReply } from '../stubServer';
import { buildDriverState, LONG_VEHICLE, REJECTED, UNREGISTERED } from './driverSamples';

const START_STEP = pressControl('Start verification');
const CAPTURE_STEP = pressControl('Take photo');
const PHOTO_STEPS = [CAPTURE_STEP, pressControl('Use this photo')];
const STEPS_TO_SELFIE = [START_STEP, ...PHOTO_STEPS, ...PHOTO_STEPS];
const STEPS_TO_VEHICLE = [...STEPS_TO_SELFIE, ...PHOTO_STEPS, waitForText('Your vehicle')];
const STEPS_TO_REGISTRATION = [
  ...STEPS_TO_VEHICLE,
  pressControl('Mini'),
  pressControl('White'),
  typeText('Make and model', 'Maruti Swift'),
  typeText('Number plate', 'KA 01 AB 1234'),
  pressControl('Continue'),
];
const STEPS_TO_SUMMARY = [...STEPS_TO_REGISTRATION, ...PHOTO_STEPS];

function buildOnboardingState(steps, state) {
  return buildDriverState({ profile: UNREGISTERED, steps, ...state });
}

function buildUploadState(reply) {
  return buildOnboardingState([...STEPS_TO_SUMMARY, pressControl('Send for review')], {
    replies: { 'POST /driver/documents': reply },
  });
}

function stallUpload({ onUploadProgress }) {
  onUploadProgress({ progress: 0.62 });
  return PENDING;
}

function buildDocumentsState(state) {
  const steps = [selectTab('Profile'), pressControl('Vehicle and documents')];
  return buildDriverState({ steps, ...state });
}

export const DRIVER_ONBOARDING_STATES = {
  'driver-onboarding': () => buildOnboardingState([START_STEP]),
  'driver-onboarding-permission-denied': () =>
    buildOnboardingState([START_STEP, CAPTURE_STEP], { permission: 'denied' }),
  'driver-onboarding-photo': () => buildOnboardingState([START_STEP, CAPTURE_STEP]),
  'driver-onboarding-id': () => buildOnboardingState([START_STEP, ...PHOTO_STEPS]),
  'driver-onboarding-selfie': () => buildOnboardingState(STEPS_TO_SELFIE),
  'driver-onboarding-vehicle': () => buildOnboardingState(STEPS_TO_VEHICLE),
  'driver-onboarding-vehicle-invalid': () =>
    buildOnboardingState([...STEPS_TO_VEHICLE, pressControl('Continue')]),
  'driver-onboarding-registration': () => buildOnboardingState(STEPS_TO_REGISTRATION),
  'driver-onboarding-summary': () => buildOnboardingState(STEPS_TO_SUMMARY),
  'driver-onboarding-uploading': () => buildUploadState(stallUpload),
  'driver-onboarding-upload-error': () =>
    buildUploadState(new ErrorReply(422, 'invalid_image', { part: 'selfie' })),
  'driver-documents': () => buildDocumentsState(),
  'driver-documents-rejected': () => buildDocumentsState({ profile: REJECTED }),
  'driver-documents-long-text': () => buildDocumentsState({ profile: { vehicle: LONG_VEHICLE } }),
};
