/** The optional charges of a quote, all turned off. */
export const NO_CHARGES = {
  includedKm: 0,
  nightSurcharge: 0,
  nightSurchargePercent: 0,
  freeWaitingMin: 5,
  waitingPerMin: 0,
  waitingIntervalMin: 1,
};

export const ALL_CHARGES = {
  includedKm: 2,
  nightSurcharge: 42,
  nightSurchargePercent: 50,
  freeWaitingMin: 5,
  waitingPerMin: 10,
  waitingIntervalMin: 15,
};

/** The fare fields of a completed night ride with a waiting charge and a tax receipt. */
export const NIGHT_RIDE_FARE = {
  maximumFare: 162,
  finalFare: 145,
  totalAmount: 145,
  fareLines: [
    { kind: 'base', amount: 36, rate: null },
    { kind: 'distance', amount: 54, rate: 18, quantity: 3 },
    { kind: 'night_surcharge', amount: 45, rate: 50 },
    { kind: 'waiting', amount: 10, rate: null, quantity: 4 },
  ],
  receipt: {
    number: 1042,
    operatorName: 'Vahini Mobility Pvt Ltd',
    taxNumber: '29ABCDE1234F1Z5',
    taxRatePercent: 5,
    taxAmount: 6.9,
  },
};

export function buildFareRule(overrides) {
  return {
    rideType: 'mini',
    base: 50,
    perKm: 12,
    perMin: 1,
    minimum: 80,
    cancelFee: 30,
    currency: 'INR',
    includedKm: 0,
    nightSurchargePercent: 0,
    nightStart: '22:00',
    nightEnd: '05:00',
    freeWaitingMin: 5,
    waitingPerMin: 0,
    waitingIntervalMin: 1,
    commissionPercent: 0,
    ...overrides,
  };
}
