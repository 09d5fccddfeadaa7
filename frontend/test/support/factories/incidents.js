import { buildAssignedRide, buildPage, buildTime } from './index';

function buildContact(name, phone) {
  return { name, phone, sharesNightTrips: false, canReceiveSms: true };
}

export const REPORTER = {
  id: 'user-1',
  name: 'Ananya Rao',
  role: 'passenger',
  status: 'active',
  phone: '+919000000001',
  emergencyContactName: 'Amma',
  emergencyContactPhone: '+919000000009',
  emergencyContacts: [buildContact('Amma', '+919000000009')],
};
const OTHER_PARTY = {
  id: 'driver-1',
  name: 'Lakshmi Gowda',
  role: 'driver',
  status: 'active',
  phone: '+919000000002',
  emergencyContactName: null,
  emergencyContactPhone: null,
  emergencyContacts: [],
};

export const CURRENT_VEHICLE = {
  rideId: 'ride-2',
  plate: 'KA05AK7302',
  vehicleModel: 'Maruti Swift',
  driver: { ...OTHER_PARTY, id: 'driver-2', name: 'Shobha Naik', phone: '+919000000003' },
  position: null,
};

/** The fields that differ for a driver's SOS outside a ride. */
export const RIDE_FREE_FIELDS = {
  reporter: OTHER_PARTY,
  otherParty: null,
  contactAlertStatus: 'no_contact',
  rideId: null,
  rideStatus: null,
  routePolyline: null,
  ride: null,
};

/** The fields that differ when the incident doubts the driver's identity during a ride. */
export const DRIVER_IDENTITY_FIELDS = { reporter: OTHER_PARTY, otherParty: REPORTER, priority: 1 };

/** The fields of an SOS that alerted three contacts, one in each delivery status. */
export const THREE_CONTACT_FIELDS = {
  reporter: {
    ...REPORTER,
    emergencyContacts: [
      ...REPORTER.emergencyContacts,
      buildContact('Kavya', '+919000000008'),
      buildContact('Rohan', '+919000000007'),
    ],
  },
  contactAlerts: [
    { name: 'Amma', phone: '+919000000009', status: 'sent' },
    { name: 'Kavya', phone: '+919000000008', status: 'failed' },
    { name: 'Rohan', phone: '+919000000007', status: 'queued' },
  ],
};

export function buildLocation(overrides) {
  return {
    lat: 12.961,
    lng: 77.6387,
    label: 'Domlur',
    at: buildTime(-120),
    source: 'phone',
    ...overrides,
  };
}

export function buildIncidentEvent(overrides) {
  return {
    version: 1,
    kind: 'raised',
    at: buildTime(-120),
    incidentType: 'sos',
    pressedAt: null,
    position: null,
    placeLabel: null,
    plate: null,
    actor: null,
    text: null,
    ...overrides,
  };
}

export function buildIncident(overrides) {
  const createdAt = overrides?.createdAt ?? buildTime(-120);
  return {
    version: 1,
    id: 'incident-1',
    rideId: 'ride-1',
    incidentType: 'sos',
    priority: 0,
    status: 'open',
    createdAt,
    raisedAt: createdAt,
    receivedAt: createdAt,
    contactAlertStatus: 'sent',
    contactAlerts: [],
    markedSafeAt: null,
    reporter: REPORTER,
    guest: null,
    isRaisedByGuest: false,
    otherParty: OTHER_PARTY,
    plate: 'KA03MX4821',
    owner: null,
    resolvedAt: null,
    routePolyline: null,
    position: { lat: 12.95, lng: 77.63, heading: 0, at: buildTime(-300) },
    reporterPosition: null,
    reporterLocation: buildLocation(),
    placeLabel: 'Domlur',
    positionLabel: 'Ejipura',
    rideStatus: 'in_trip',
    currentVehicle: null,
    events: [buildIncidentEvent({ at: createdAt })],
    ride: buildAssignedRide(),
    notes: [],
    ...overrides,
  };
}

/** Returns the queue item for `incident`. */
export function summarizeIncident({ events, notes, ride, ...summary }) {
  return summary;
}

export function buildIncidentPage(incidents) {
  return buildPage(incidents.map(summarizeIncident));
}
