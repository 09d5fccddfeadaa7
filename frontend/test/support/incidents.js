import { buildAssignedRide, buildTime } from './factories';

export const REPORTER = {
  id: 'user-1',
  name: 'Ananya Rao',
  role: 'passenger',
  phone: '+919000000001',
  emergencyContactName: 'Amma',
  emergencyContactPhone: '+919000000009',
};
const OTHER_PARTY = {
  id: 'driver-1',
  name: 'Lakshmi Gowda',
  role: 'driver',
  phone: '+919000000002',
  emergencyContactName: null,
  emergencyContactPhone: null,
};

export function buildIncident(overrides) {
  return {
    id: 'incident-1',
    rideId: 'ride-1',
    incidentType: 'sos',
    priority: 0,
    status: 'open',
    createdAt: buildTime(-120),
    contactAlertStatus: 'sent',
    markedSafeAt: null,
    reporter: REPORTER,
    otherParty: OTHER_PARTY,
    plate: 'KA03MX4821',
    owner: null,
    resolvedAt: null,
    routePolyline: null,
    position: { lat: 12.95, lng: 77.63, heading: 0, at: buildTime(-300) },
    reporterPosition: null,
    placeLabel: 'Ejipura',
    ride: buildAssignedRide(),
    notes: [],
    ...overrides,
  };
}
