const DAY_AMOUNTS = {
  '2027-01-04': 1420,
  '2027-01-05': 0,
  '2027-01-06': 300,
  '2027-01-07': 0,
  '2027-01-08': 0,
  '2027-01-09': 0,
  '2027-01-10': 0,
};

export function buildDayEarnings(day, amount, tripCount = amount > 0 ? 2 : 0) {
  return { day, amount, netAmount: amount, tripCount };
}

/** Weekly earnings as of the Wednesday of that week. */
export function buildWeekEarnings(overrides) {
  return {
    days: Object.entries(DAY_AMOUNTS).map(([day, amount]) => buildDayEarnings(day, amount)),
    today: '2027-01-06',
    tripCount: 4,
    amount: 1720,
    cashAmount: 1000,
    digitalAmount: 680,
    feesCredited: 40,
    feesCollected: 30,
    commission: 0,
    fareReductions: 0,
    netAmount: overrides?.amount ?? 1720,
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

/** January 2027 as of the 6th, with the earnings of buildWeekEarnings. */
export function buildMonthEarnings(overrides) {
  const days = Array.from({ length: 31 }, (_, index) => {
    const day = `2027-01-${String(index + 1).padStart(2, '0')}`;
    return buildDayEarnings(day, DAY_AMOUNTS[day] ?? 0);
  });
  return buildWeekEarnings({ days, ...overrides });
}

export function buildBalance(balance, driverOverrides) {
  const driver = { id: 'driver-1', name: 'Lakshmi Gowda', role: 'driver', status: 'active' };
  return { driver: { ...driver, ...driverOverrides }, balance, lastSettledAt: null };
}

export function buildStatementLine(overrides) {
  const earning = buildEarning({ kind: 'digital_fare', amount: 95, ...overrides });
  return { balanceChange: earning.amount, balance: 95, reference: null, ...earning };
}

export function buildSettlementLine(overrides) {
  return buildStatementLine({
    id: 'settlement-1',
    kind: 'settlement',
    amount: -95,
    balance: 0,
    rideId: null,
    pickupArea: null,
    dropArea: null,
    reference: 'UTR402918837465',
    ...overrides,
  });
}
