import { buildReceiptText } from '../../../src/utils/payment/receipt';
import { buildCompletedRide, buildPayment } from '../../support/factories/index';
import { buildFee, buildRideRefund } from '../../support/factories/payments';
import { NIGHT_RIDE_FARE } from '../../support/factories/tariffs';

describe('buildReceiptText', () => {
  it('itemises the total, with areas and without names', () => {
    const ride = buildCompletedRide({
      id: '3f2a9c1e-0000-4000-8000-000000000000',
      statusTimes: { completed: '2027-01-10T21:16:00' },
      carriedFee: 30,
      carriedFeeSince: '2027-01-08T10:00:00',
      totalAmount: 155,
      payment: buildPayment({ status: 'paid', method: 'digital' }),
    });

    expect(buildReceiptText(ride).split('\n')).toEqual([
      'Vahini ride receipt',
      '10 Jan 2027, 9:16 pm',
      'Ride 3F2A9C1E',
      '',
      'Indiranagar to Koramangala',
      'Mini · 5.0 km · 15 min',
      '',
      'Base fare: ₹50',
      'Distance, 5 km × ₹12: ₹60',
      'Time, 15 min × ₹1: ₹15',
      'Fee carried from 8 Jan: ₹30',
      '',
      'Total: ₹155',
      'Paid by UPI',
    ]);
  });

  it.each([
    'Extra distance, 3 km × ₹18: ₹54',
    'Night surcharge, 50%: ₹45',
    'Extra waiting, 4 min: ₹10',
  ])('has the line "%s"', (expectedLine) => {
    const lines = buildReceiptText(buildCompletedRide(NIGHT_RIDE_FARE)).split('\n');

    expect(lines).toContain(expectedLine);
  });

  it('ends with the tax details', () => {
    const lines = buildReceiptText(buildCompletedRide(NIGHT_RIDE_FARE)).split('\n');

    expect(lines.slice(-4)).toEqual([
      'Tax included in the fare (5%): ₹6.90',
      'Issued by: Vahini Mobility Pvt Ltd',
      'Tax number: 29ABCDE1234F1Z5',
      'Receipt number: 1042',
    ]);
  });

  it('omits the tax details of a cached ride without the receipt field', () => {
    expect(buildReceiptText(buildCompletedRide({ receipt: undefined }))).not.toContain('Tax');
  });

  it('shows when part of the distance is estimated', () => {
    const ride = buildCompletedRide({ isDistanceEstimated: true });

    expect(buildReceiptText(ride)).toContain('Part of the distance is estimated');
  });

  it('lists a reduction by operations', () => {
    const fareLines = [{ kind: 'operator_reduction', amount: -25, rate: null }];

    expect(buildReceiptText(buildCompletedRide({ fareLines }))).toContain(
      'Reduced by Vahini: −₹25',
    );
  });

  it('ends with a sent refund and its bank reference', () => {
    const refund = buildRideRefund({ refundedAt: '2027-01-09T10:00:00Z', bankReference: 'UTR42' });

    const lines = buildReceiptText(buildCompletedRide({ refunds: [refund] })).split('\n');

    expect(lines.slice(-3)).toEqual([
      'Refund sent on 9 Jan: ₹125',
      'This payment wasn’t needed',
      'Bank reference UTR42',
    ]);
  });

  it.each([
    ['refunded', null, 'Refunded'],
    ['pending', null, 'Not paid yet'],
    ['failed', buildFee({ status: 'open' }), 'Not paid yet'],
    ['failed', buildFee({ status: 'settled' }), 'Paid later'],
    ['failed', buildFee({ status: 'waived' }), 'Waived'],
  ])('ends with the state of a %s payment (%#)', (status, fee, expectedLine) => {
    const ride = buildCompletedRide({ payment: buildPayment({ status }), fee });

    expect(buildReceiptText(ride).split('\n').at(-1)).toBe(expectedLine);
  });
});
