import { buildDriverProfile, buildTime, buildUser } from './index';

export const DRIVER_PERSON = {
  id: 'driver-1',
  name: 'Shobha Naik',
  role: 'driver',
  status: 'active',
};

export function buildCheckIn(overrides) {
  return {
    id: 'check-in-1',
    driver: DRIVER_PERSON,
    online: true,
    isOnRide: false,
    takenAt: buildTime(-300),
    selfieUrl: '/new-selfie',
    approvedSelfieUrl: '/selfie',
    ...overrides,
  };
}

export function buildExpiringDocument(overrides) {
  return {
    driver: DRIVER_PERSON,
    document: 'licence',
    validUntil: '2026-01-04',
    status: 'expired',
    renewal: { id: 'renewal-1', photoUrl: '/documents/licence.jpg', submittedAt: buildTime(-600) },
    ...overrides,
  };
}

export function buildApplication(overrides) {
  return {
    id: 'driver-1',
    name: 'Shobha Naik',
    phone: '+919000000002',
    verification: 'pending',
    submittedAt: '2026-01-05T04:30:00Z',
    rejectionReason: null,
    rejectedParts: [],
    verifiedName: null,
    isApprovalWithdrawn: false,
    resentParts: [],
    previousRejectedParts: [],
    previousRejectionReason: null,
    suspensionReason: null,
    activeRideStatus: null,
    samePlateDrivers: [],
    vehicle: buildDriverProfile().vehicle,
    documents: ['licence', 'insurance', 'police_check'].map((document) => ({
      document,
      validUntil: null,
      status: 'not_recorded',
      renewal: null,
    })),
    documentUrls: { licence: '/licence', id: '/id', selfie: '/selfie', registration: '/rc' },
    ...overrides,
  };
}

export function buildAccount(overrides) {
  return buildUser({
    plate: null,
    verification: null,
    verifiedName: null,
    awaitsSuspensionReview: false,
    linkedAccounts: [],
    deletedAt: null,
    signInLockedUntil: null,
    noWomanTravellerCount: 0,
    ...overrides,
  });
}

/** Returns the search result item for `account`. */
export function summarizeAccount({
  linkedAccounts,
  deletedAt,
  signInLockedUntil,
  noWomanTravellerCount,
  ...summary
}) {
  return summary;
}

export function buildReport(overrides) {
  return {
    id: 'report-1',
    rideId: 'ride-1',
    reporterId: 'driver-1',
    reason: 'harassment',
    text: 'She shouted at me.',
    status: 'open',
    createdAt: '2026-01-05T04:30:00Z',
    ...overrides,
  };
}

/** A report queue item, with the reporter and the reported user. */
export function buildReportDetail(overrides) {
  return buildReport({
    reporter: DRIVER_PERSON,
    reportedUser: { id: 'user-1', name: 'Ananya Rao', role: 'passenger', status: 'active' },
    ...overrides,
  });
}

export function buildRefund(overrides) {
  return {
    id: 'refund-1',
    passenger: { id: 'user-1', name: 'Ananya Rao', role: 'passenger', status: 'active' },
    rideId: 'ride-1',
    reason: 'duplicate_payment',
    amount: 125,
    providerRef: 'UTR123',
    createdAt: buildTime(),
    refundedAt: null,
    bankReference: null,
    ...overrides,
  };
}

export function buildCompletionQuote(overrides) {
  return {
    fare: 266,
    carriedFee: 0,
    distanceM: 14_200,
    durationS: 2700,
    isDistanceEstimated: false,
    ...overrides,
  };
}
