/** A valid licence without a renewal. */
export function buildDocument(overrides) {
  return {
    document: 'licence',
    validUntil: '2031-03-31',
    status: 'valid',
    renewal: null,
    ...overrides,
  };
}

export function buildRenewal(overrides) {
  return {
    id: 'renewal-1',
    status: 'pending',
    reason: null,
    submittedAt: new Date().toISOString(),
    ...overrides,
  };
}
