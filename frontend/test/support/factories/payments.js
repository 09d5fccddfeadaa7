import { buildCompletedRide, buildPayment, buildTime } from './index';

export const CHECKOUT_URL = 'upi://pay?pa=vahini@bank&am=125.00&cu=INR&tr=payment-1';

export function buildFee(overrides) {
  return {
    id: 'fee-1',
    rideId: 'ride-1',
    kind: 'late_cancellation',
    amount: 30,
    status: 'open',
    createdAt: '2027-01-08T10:00:00Z',
    reservedByRideId: null,
    settledOnRideId: null,
    disputeTicketId: null,
    isHeld: false,
    restsOnDistantArrival: false,
    ...overrides,
  };
}

/** A fee list item, with its latest payment. */
export function buildFeeDetail(overrides) {
  return buildFee({ payment: null, ...overrides });
}

export function buildRideRefund(overrides) {
  return {
    id: 'refund-1',
    reason: 'duplicate_payment',
    amount: 125,
    createdAt: '2027-01-08T10:00:00Z',
    refundedAt: null,
    bankReference: null,
    ...overrides,
  };
}

/** A completed ride that is to be paid by UPI. */
export function buildUpiRide(paymentOverrides) {
  return buildCompletedRide({
    paymentMethod: 'digital',
    payment: buildPayment({ method: 'digital', ...paymentOverrides }),
  });
}

export function buildCheckout() {
  return buildPayment({ method: 'digital', expiresAt: buildTime(300), checkoutUrl: CHECKOUT_URL });
}
