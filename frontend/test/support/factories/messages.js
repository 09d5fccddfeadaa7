import { buildTime } from './index';

export function buildChatMessage(overrides) {
  return {
    id: 'message-1',
    senderId: 'driver-1',
    text: null,
    preset: null,
    at: buildTime(),
    ...overrides,
  };
}

export function buildNotice(overrides) {
  return {
    id: 'notice-1',
    kind: 'driver_arrived',
    reason: null,
    amount: null,
    rideId: null,
    ticketId: null,
    scheduledRideId: null,
    pickupAt: null,
    ride: null,
    personName: null,
    createdAt: buildTime(),
    readAt: null,
    ...overrides,
  };
}

export function buildNoticeRide(overrides) {
  return {
    pickupArea: 'Indiranagar',
    dropArea: 'Koramangala',
    isCompletedByOperations: false,
    ...overrides,
  };
}
