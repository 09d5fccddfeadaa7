import { buildReceiptText } from '../../src/utils/receipt';
import { buildCompletedRide, buildPayment } from '../support/factories';
import { buildFee } from '../support/payments';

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
    ['pending', null, 'Not paid yet'],
    ['failed', buildFee({ status: 'open' }), 'Not paid yet'],
    ['failed', buildFee({ status: 'settled' }), 'Paid later'],
    ['failed', buildFee({ status: 'waived' }), 'Waived'],
  ])('ends with the state of a %s payment (%#)', (status, fee, expectedLine) => {
    const ride = buildCompletedRide({ payment: buildPayment({ status }), fee });

    expect(buildReceiptText(ride).split('\n').at(-1)).toBe(expectedLine);
  });
});
