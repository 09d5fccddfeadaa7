const DAY_AMOUNTS = {
  '2027-01-04': 1420,
  '2027-01-05': 0,
  '2027-01-06': 300,
  '2027-01-07': 0,
  '2027-01-08': 0,
  '2027-01-09': 0,
  '2027-01-10': 0,
};

/** Weekly earnings as of the Wednesday of that week. */
export function buildWeekEarnings(overrides) {
  return {
    days: Object.entries(DAY_AMOUNTS).map(([day, amount]) => ({
      day,
      amount,
      tripCount: amount > 0 ? 2 : 0,
    })),
    today: '2027-01-06',
    tripCount: 4,
    amount: 1720,
    cashAmount: 1000,
    digitalAmount: 680,
    feesCredited: 40,
    feesCollected: 30,
    balance: 690,
    ...overrides,
  };
}

export function buildEarning(overrides) {
  return {
    id: 'earning-1',
    kind: 'cash_fare',
    amount: 163,
    at: '2027-01-06T15:17:00Z',
    rideId: 'ride-1',
    pickupArea: 'Indiranagar',
    dropArea: 'Koramangala',
    ...overrides,
  };
}
