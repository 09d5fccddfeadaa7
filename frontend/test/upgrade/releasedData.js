// What version 1.0.0 stored on the phone. Never add a field that a later version introduced.

const PICKUP = { lat: 12.9719, lng: 77.6412, label: '12th Main Road', area: 'Indiranagar' };
const DROP = { lat: 12.9346, lng: 77.6113, label: 'Forum Mall', area: 'Koramangala' };

export const PASSENGER = {
  id: 'user-1',
  phone: '+919000000001',
  name: 'Ananya Rao',
  role: 'passenger',
  status: 'active',
  language: 'en',
  emergencyContactName: 'Meera Rao',
  emergencyContactPhone: '+919000000009',
  sharesNightTrips: false,
  createdAt: '2026-01-05T04:30:00Z',
};

export const DRIVER = { ...PASSENGER, id: 'driver-1', name: 'Lakshmi Devi', role: 'driver' };

export const CONFIG = {
  cityName: 'Bengaluru',
  cityCenter: { lat: 12.9716, lng: 77.5946 },
  usesOpenStreetMap: false,
  emergencyNumber: '112',
  paymentMethods: ['cash'],
  lowBatteryPercent: 15,
  nightStartHour: 21,
  nightEndHour: 6,
  searchRadiusM: 5000,
  idlePingIntervalS: 15,
  ridePingIntervalS: 5,
  stalePositionAgeS: 15,
};

export const SAFETY_STATE = { sosRideId: null, sosAvailableUntil: null, sos: null, check: null };

export const DRIVER_PROFILE = {
  verification: 'approved',
  submittedAt: '2026-01-05T04:30:00Z',
  rejectionReason: null,
  rejectedParts: [],
  online: false,
  acceptsMaleCompanion: true,
  ratingAvg: 4.9,
  vehicle: { type: 'mini', model: 'Maruti Swift', plate: 'KA01AB1234', seats: 4 },
  selfieUrl: null,
};

export const ARRIVING_RIDE = {
  id: 'ride-1',
  version: 2,
  status: 'arriving',
  statusTimes: {
    requested: '2026-01-06T04:30:00Z',
    matched: '2026-01-06T04:30:10Z',
    arriving: '2026-01-06T04:30:10Z',
  },
  rideType: 'mini',
  passengerId: 'user-1',
  passenger: { firstName: 'Ananya' },
  womanTravellerConfirmed: true,
  pickup: PICKUP,
  drop: DROP,
  distanceM: 5000,
  durationS: 900,
  routePolyline: 'krdnAoh{xMbhFzyD',
  searchExpiresAt: '2026-01-06T04:32:00Z',
  driverId: 'driver-1',
  driver: {
    name: 'Lakshmi Devi',
    plate: 'KA01AB1234',
    vehicleModel: 'Maruti Swift',
    ratingAvg: 4.9,
    photoUrl: null,
  },
  driverPosition: { lat: 12.9899, lng: 77.6412, heading: 180, at: '2026-01-06T04:30:10Z' },
  approachPolyline: '{bhnAoh{xMnoB?',
  approachDistanceM: 2000,
  approachDurationS: 360,
  code: '4821',
  codeLockedUntil: null,
  estimatedFare: 125,
  maximumFare: 150,
  carriedFee: 0,
  finalFare: null,
  totalAmount: null,
  fareLines: [],
  drivenDistanceM: null,
  drivenDurationS: null,
  paymentMethod: 'cash',
  payment: null,
  rating: null,
  freeCancellationUntil: '2026-01-06T04:32:10Z',
  previousRideId: null,
  cancellationFee: 0,
  lateCancellationFee: 30,
  noShowAllowedAt: null,
  cancelCause: null,
  cancelledBy: null,
  cancelReason: null,
};

export const ARRIVED_RIDE = {
  ...ARRIVING_RIDE,
  version: 3,
  status: 'arrived',
  statusTimes: { ...ARRIVING_RIDE.statusTimes, arrived: '2026-01-06T04:36:00Z' },
  noShowAllowedAt: '2026-01-06T04:41:00Z',
};

export const STARTED_RIDE = {
  ...ARRIVED_RIDE,
  version: 4,
  status: 'in_trip',
  statusTimes: { ...ARRIVED_RIDE.statusTimes, in_trip: '2026-01-06T04:37:00Z' },
  freeCancellationUntil: null,
  noShowAllowedAt: null,
};

export const UNPAID_RIDE = {
  ...STARTED_RIDE,
  version: 5,
  status: 'completed',
  statusTimes: { ...STARTED_RIDE.statusTimes, completed: '2026-01-06T04:52:00Z' },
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
  payment: { id: 'payment-1', status: 'pending', method: 'cash', amount: 125, paidAt: null },
};

const PAID_RIDE = {
  ...UNPAID_RIDE,
  id: 'ride-2',
  payment: { ...UNPAID_RIDE.payment, status: 'paid', paidAt: '2026-01-06T04:53:00Z' },
};

const CANCELLED_RIDE = {
  ...ARRIVING_RIDE,
  id: 'ride-3',
  status: 'cancelled',
  statusTimes: { ...ARRIVING_RIDE.statusTimes, cancelled: '2026-01-06T04:31:00Z' },
  drop: { ...DROP, label: 'Lalbagh' },
  cancelledBy: 'passenger',
  cancelReason: 'other',
};

export const HISTORY = {
  pages: [{ items: [PAID_RIDE, CANCELLED_RIDE], nextCursor: null }],
  pageParams: [null],
};

export const QUEUED_SOS = {
  userId: 'user-1',
  rideId: 'ride-1',
  raisedAt: '2026-01-06T04:40:00.000Z',
  position: { lat: 12.96, lng: 77.63 },
  contact: { name: 'Meera Rao', phone: '+919000000009' },
  vehicle: {
    plate: 'KA01AB1234',
    model: 'Maruti Swift',
    driverName: 'Lakshmi Devi',
    rideType: 'mini',
  },
  delivery: 'queued',
  isMarkedSafe: false,
};

export const QUEUED_PING = {
  lat: 12.96,
  lng: 77.63,
  heading: 200,
  accuracyM: 8,
  at: '2026-01-06T04:40:00.000Z',
};

export const ONBOARDING_DRAFT = {
  state: {
    parts: ['licence', 'id', 'selfie', 'registration'],
    stepIndex: 3,
    photoIds: { licence: 'licence-1', id: 'id-1', selfie: 'selfie-1' },
    vehicle: { type: 'mini', model: 'Tata Tiago', plate: 'KA05MN4821' },
    capturingPart: null,
    hasRecentSubmission: false,
  },
  version: 0,
};
