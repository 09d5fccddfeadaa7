import polyline from '@mapbox/polyline';

export const PICKUP = { lat: 12.9719, lng: 77.6412, label: '12th Main Road', area: 'Indiranagar' };
export const DROP = { lat: 12.9346, lng: 77.6113, label: 'Forum Mall', area: 'Koramangala' };

/** Returns an ISO time `seconds` from now; negative values are in the past. */
export function buildTime(seconds = 0) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export function buildPolyline(...points) {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildConfig(overrides) {
  return {
    minAppVersion: '0.0.0',
    cityName: 'Bengaluru',
    timeZone: 'Asia/Kolkata',
    minScheduleLeadS: 1800,
    maxScheduleLeadS: 1_209_600,
    cityCenter: { lat: 12.9716, lng: 77.5946 },
    usesOpenStreetMap: false,
    emergencyNumber: '112',
    relayNumber: null,
    paymentMethods: ['cash'],
    lowBatteryPercent: 15,
    nightStartHour: 21,
    nightEndHour: 6,
    searchRadiusM: 5000,
    idlePingIntervalS: 15,
    ridePingIntervalS: 5,
    stalePositionAgeS: 15,
    ...overrides,
  };
}

/** Returns the contact list that the single-contact fields of `user` describe. */
function buildEmergencyContacts(user) {
  const contact = {
    name: user.emergencyContactName,
    phone: user.emergencyContactPhone,
    sharesNightTrips: user.sharesNightTrips,
    canReceiveSms: user.canTextEmergencyContact,
  };
  return contact.phone ? [contact] : [];
}

export function buildUser(overrides) {
  const user = {
    id: 'user-1',
    phone: '+919000000001',
    name: 'Ananya Rao',
    role: 'passenger',
    status: 'active',
    suspensionReason: null,
    suspendedAt: null,
    emergencyContactName: null,
    emergencyContactPhone: null,
    language: 'en',
    sharesNightTrips: false,
    canTextEmergencyContact: true,
    createdAt: '2026-01-05T04:30:00Z',
    ...overrides,
  };
  return { emergencyContacts: buildEmergencyContacts(user), ...user };
}

export function buildSentCode(overrides) {
  return {
    phone: '+919000000001',
    resendAt: buildTime(30),
    expiresAt: buildTime(300),
    ...overrides,
  };
}

export function buildSafetyState(overrides) {
  return {
    sosRideId: null,
    sosAvailableUntil: null,
    rideFreeSosUntil: null,
    sos: null,
    check: null,
    ...overrides,
  };
}

export function buildSos(overrides) {
  const status = overrides?.contactAlertStatus ?? 'sent';
  return {
    id: 'incident-1',
    rideId: 'ride-1',
    incidentType: 'sos',
    status: 'open',
    createdAt: buildTime(),
    raisedAt: buildTime(),
    contactAlertStatus: status,
    contactAlerts:
      status === 'no_contact' ? [] : [{ name: 'Meera', phone: '+919000000009', status }],
    markedSafeAt: null,
    guestName: null,
    ...overrides,
  };
}

export function buildSafetyCheck(overrides) {
  return {
    id: 'check-1',
    rideId: 'ride-1',
    trigger: 'long_stop',
    guestName: null,
    plate: 'KA01AB1234',
    createdAt: buildTime(),
    expiresAt: buildTime(180),
    ...overrides,
  };
}

export function buildSavedPlace(overrides) {
  return { id: 'place-1', kind: 'home', name: null, place: DROP, ...overrides };
}

export function buildDriverProfile(overrides) {
  return {
    verification: 'approved',
    submittedAt: buildTime(),
    rejectionReason: null,
    rejectedParts: [],
    isApprovalWithdrawn: false,
    online: false,
    offlineReason: null,
    acceptsMaleCompanion: true,
    ratingAvg: 4.9,
    vehicle: { type: 'mini', model: 'Maruti Swift', colour: null, plate: 'KA01AB1234', seats: 4 },
    selfieUrl: null,
    documents: ['licence', 'insurance', 'police_check'].map((document) => ({
      document,
      validUntil: null,
      status: 'not_recorded',
      renewal: null,
    })),
    isSelfieRequired: false,
    selfieValidUntil: buildTime(72_000),
    ...overrides,
  };
}

export function buildWorkload(overrides) {
  return {
    pendingDriverCount: 0,
    pendingCheckInCount: 0,
    pendingRenewalCount: 0,
    suspensionReviewCount: 0,
    openTicketCount: 0,
    openReportCount: 0,
    dueRefundCount: 0,
    unresolvedIncidentCount: 0,
    untakenUrgentIncidentCount: 0,
    unreservedSoonCount: 0,
    ...overrides,
  };
}

export function buildOffer(overrides) {
  return {
    rideId: 'ride-1',
    offeredAt: buildTime(),
    expiresAt: buildTime(20),
    rideType: 'mini',
    paymentMethod: 'cash',
    estimatedFare: 125,
    driverEarning: overrides?.estimatedFare ?? 125,
    carriedFee: 0,
    hasMaleCompanion: false,
    pickupArea: PICKUP.area,
    pickupAt: null,
    pickupDistanceM: 2000,
    pickupDurationS: 360,
    outline: { lat: 12.97, lng: 77.64, bearing: 225 },
    dropArea: DROP.area,
    distanceM: 5000,
    durationS: 900,
    ...overrides,
  };
}

/** A ride that is searching for a driver. */
export function buildRide(overrides) {
  return {
    id: 'ride-1',
    version: 1,
    status: 'requested',
    statusTimes: { requested: buildTime() },
    pickupAt: null,
    rideType: 'mini',
    passengerId: 'user-1',
    passenger: { firstName: 'Ananya' },
    guest: null,
    womanTravellerConfirmed: true,
    hasMaleCompanion: false,
    pickup: PICKUP,
    drop: DROP,
    distanceM: 5000,
    durationS: 900,
    routePolyline: buildPolyline(PICKUP, DROP),
    searchExpiresAt: buildTime(120),
    driverId: null,
    driver: null,
    driverPosition: null,
    approachPolyline: null,
    approachDistanceM: null,
    approachDurationS: null,
    code: '4821',
    codeLockedUntil: null,
    estimatedFare: 125,
    maximumFare: 150,
    carriedFee: 0,
    carriedFeeSince: null,
    finalFare: null,
    totalAmount: null,
    fareLines: [],
    receipt: null,
    drivenDistanceM: null,
    drivenDurationS: null,
    isDistanceEstimated: false,
    isCompletedByOperations: false,
    destinationChangedAt: null,
    paymentMethod: 'cash',
    payment: null,
    collectionDueAt: null,
    fee: null,
    refunds: [],
    cancellationCredit: null,
    rating: null,
    freeCancellationUntil: null,
    previousRideId: null,
    cancellationFee: 0,
    lateCancellationFee: 30,
    noShowAllowedAt: null,
    distantArrivalM: null,
    cancelCause: null,
    cancelledBy: null,
    cancelReason: null,
    ...overrides,
  };
}

/** A ride whose assigned driver is en route to the pickup. */
export function buildAssignedRide(overrides) {
  const driverStart = { lat: 12.9899, lng: 77.6412 };
  return buildRide({
    version: 2,
    status: 'arriving',
    statusTimes: { requested: buildTime(-10), matched: buildTime(), arriving: buildTime() },
    driverId: 'driver-1',
    driver: {
      name: 'Lakshmi Devi',
      plate: 'KA01AB1234',
      vehicleModel: 'Maruti Swift',
      ratingAvg: 4.9,
      photoUrl: null,
      vehicleColour: null,
      checkIn: null,
      checks: null,
    },
    driverPosition: { ...driverStart, heading: 180, at: buildTime() },
    approachPolyline: buildPolyline(driverStart, PICKUP),
    approachDistanceM: 2000,
    approachDurationS: 360,
    freeCancellationUntil: buildTime(120),
    ...overrides,
  });
}

/** A started ride, with the vehicle still at the pickup. */
export function buildStartedRide(overrides) {
  return buildAssignedRide({
    version: 4,
    status: 'in_trip',
    driverPosition: { lat: PICKUP.lat, lng: PICKUP.lng, heading: 200, at: buildTime() },
    freeCancellationUntil: null,
    ...overrides,
  });
}

export function buildPayment(overrides) {
  return {
    id: 'payment-1',
    rideId: 'ride-1',
    status: 'pending',
    method: 'cash',
    amount: 125,
    expiresAt: null,
    paidAt: null,
    ...overrides,
  };
}

/** A completed ride whose cash has not been confirmed. */
export function buildCompletedRide(overrides) {
  return buildStartedRide({
    version: 5,
    status: 'completed',
    statusTimes: { requested: buildTime(-1200), in_trip: buildTime(-900), completed: buildTime() },
    driverPosition: null,
    approachPolyline: null,
    finalFare: 125,
    totalAmount: 125,
    fareLines: [
      { kind: 'base', amount: 50, rate: null },
      { kind: 'distance', amount: 60, rate: 12 },
      { kind: 'time', amount: 15, rate: 1 },
    ],
    drivenDistanceM: 5000,
    drivenDurationS: 900,
    payment: buildPayment(),
    ...overrides,
  });
}

/** A ride that its passenger cancelled during the search. */
export function buildCancelledRide(overrides) {
  return buildRide({
    version: 9,
    status: 'cancelled',
    statusTimes: { requested: buildTime(-30), cancelled: buildTime() },
    cancelledBy: 'passenger',
    cancelReason: 'other',
    ...overrides,
  });
}
