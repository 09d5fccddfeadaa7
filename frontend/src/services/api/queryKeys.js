// A key starts with its topic. Invalidating a group's `all` refetches every query of the group.

// Topics of the server's `data.changed` event: the event and a reconnect both invalidate the group.

export const accountKeys = {
  all: ['account'],
  user: ['account', 'user'],
  savedPlaces: ['account', 'savedPlaces'],
  regularDrivers: ['account', 'regularDrivers'],
};

export const driverKeys = {
  all: ['driver'],
  profile: ['driver', 'profile'],
  requests: ['driver', 'requests'],
  todayEarnings: ['driver', 'earnings', 'today'],
  // useWeekEarnings appends `weeksAgo`.
  weekEarnings: ['driver', 'earnings', 'week'],
  monthEarnings: (monthsAgo) => ['driver', 'earnings', 'month', monthsAgo],
  balance: ['driver', 'balance'],
  statement: ['driver', 'statement'],
  earningEntries: (day) => ['driver', 'earnings', 'entries', day],
};

export const feeKeys = {
  all: ['fees'],
  list: ['fees', 'list'],
};

export const noticeKeys = {
  all: ['notices'],
  list: ['notices', 'list'],
  unreadCount: ['notices', 'unreadCount'],
};

export const schedulingKeys = {
  all: ['scheduling'],
  upcomingRides: ['scheduling', 'upcomingRides'],
  detail: (scheduledRideId) => ['scheduling', 'detail', scheduledRideId],
  driverRides: (filter) => ['scheduling', 'driverRides', filter],
};

export const ticketKeys = {
  all: ['tickets'],
  list: (status) => ['tickets', 'list', status],
  detail: (ticketId) => ['tickets', 'detail', ticketId],
};

export const operationsKeys = {
  all: ['operations'],
  workload: ['operations', 'workload'],
  today: ['operations', 'today'],
  fleet: ['operations', 'fleet'],
  activeRides: ['operations', 'activeRides'],
  scheduledRides: ['operations', 'scheduledRides'],
  candidates: (scheduledRideId) => ['operations', 'candidates', scheduledRideId],
  fareRules: ['operations', 'fareRules'],
  addedPlaces: ['operations', 'addedPlaces'],
  accounts: (filter, query) => ['operations', 'accounts', filter, query],
  account: (userId) => ['operations', 'account', userId],
  accountRides: (userId, cancelCause) => ['operations', 'rides', userId, cancelCause],
  accountFees: (userId) => ['operations', 'fees', userId],
  // useWeekEarnings appends `weeksAgo`.
  weekEarnings: (driverId) => ['operations', 'earnings', driverId],
  balances: ['operations', 'balances'],
  balance: (driverId) => ['operations', 'balance', driverId],
  statement: (driverId) => ['operations', 'statement', driverId],
  applications: (verification) => ['operations', 'applications', verification],
  application: (driverId) => ['operations', 'application', driverId],
  checkIns: ['operations', 'checkIns'],
  expiringDocuments: ['operations', 'expiringDocuments'],
  incidents: (status) => ['operations', 'incidents', status],
  incident: (incidentId) => ['operations', 'incident', incidentId],
  chat: (rideId) => ['operations', 'chat', rideId],
  refunds: (status) => ['operations', 'refunds', status],
  reports: (filter) => ['operations', 'reports', filter],
  // In this group, so that any operator's decision on a disputed fee refetches the ride.
  ticketRide: (rideId) => ['operations', 'ticketRide', rideId],
};

export const safetyKeys = {
  all: ['safety'],
  state: ['safety', 'state'],
  shareLinks: (rideId) => ['safety', 'shareLinks', rideId],
  nearestPlace: (point) => ['safety', 'nearestPlace', point],
};

// Not a `data.changed` topic: ride events and a reconnect invalidate this group.
export const rideKeys = {
  all: ['rides'],
  snapshot: ['rides', 'snapshot'],
  recentPlaces: ['rides', 'recentPlaces'],
  // Every blocker of an account's deletion depends on a ride.
  deletionBlockers: ['rides', 'deletionBlockers'],
  history: (filter) => ['rides', 'history', filter],
  detail: (rideId) => ['rides', 'detail', rideId],
  messages: (rideId) => ['rides', rideId, 'messages'],
  cancellationFee: (rideId, hasFreePeriodEnded) => [
    'rides',
    'cancellationFee',
    rideId,
    hasFreePeriodEnded,
  ],
};

// No event invalidates the groups below.

// An amount must not change while the user reads it.
export const quoteKeys = {
  allBookings: ['quote'],
  booking: (pickup, drop, pickupAt) => ['quote', pickup, drop, pickupAt],
  destination: (rideId, drop) => ['destinationQuote', rideId, drop],
  completion: (rideId) => ['completionQuote', rideId],
};

export const placeKeys = {
  search: (query, near) => ['places', query, near],
  nearest: (point) => ['nearestPlace', point],
  pickupEstimate: (point) => ['pickupEstimate', point],
};

export const deviceKeys = {
  battery: ['battery'],
  driverPermissions: ['driverPermissions'],
  currentPosition: ['currentPosition'],
  ownPosition: ['ownPosition'],
  sosPosition: ['sosPosition'],
  sosLastKnownPosition: ['sosLastKnownPosition'],
  passengerPosition: (rideId) => ['passengerPosition', rideId],
  lastReadChatMessageId: ['lastReadChatMessageId'],
};

export const appKeys = {
  config: ['config'],
  bookingOutcome: (submittedAt) => ['bookingOutcome', submittedAt],
  sharedTrip: (token) => ['sharedTrip', token],
};
