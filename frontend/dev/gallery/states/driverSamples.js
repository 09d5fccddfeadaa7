import { buildDriverProfile } from '../../../test/support/factories/index';
import { DRIVER } from '../samples';

export const UNREGISTERED = {
  verification: null,
  vehicle: null,
  submittedAt: null,
  ratingAvg: null,
  online: false,
};
export const REJECTED = {
  verification: 'rejected',
  rejectionReason: 'The licence photo is blurred.',
  rejectedParts: ['licence'],
  online: false,
};
export const LONG_VEHICLE = {
  type: 'sedan',
  model: 'Maruti Suzuki Swift Dzire Tour S CNG',
  plate: 'KA01MW123456',
  seats: 4,
  colour: 'silver',
};

/** `profile` replaces fields of an approved, online driver. */
export function buildDriverState({ profile, replies, ...state }) {
  const driverProfile = buildDriverProfile({ online: true, ...profile });
  return { user: DRIVER, replies: { 'GET /driver/profile': driverProfile, ...replies }, ...state };
}
