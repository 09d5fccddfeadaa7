import { fireEventAsync, screen } from '@testing-library/react-native';

import { allowViolations } from '../../contract/recordedViolations';
import { ErrorReply } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

const UPDATE_ROUTE = 'PUT /ops/fare-rules/mini';
const PREVIEW_ROUTE = 'POST /ops/fare-rules/mini/preview';
const MINI_RULE = {
  rideType: 'mini',
  base: 50,
  perKm: 12,
  perMin: 1,
  minimum: 80,
  cancelFee: 30,
  currency: 'INR',
};

const PREVIEW = { distanceM: 5000, durationS: 900, currentFare: 125, proposedFare: 133 };

async function editPerKmRate(text, replies) {
  const server = await renderConsole({
    'GET /ops/fare-rules': [MINI_RULE],
    [PREVIEW_ROUTE]: PREVIEW,
    [UPDATE_ROUTE]: MINI_RULE,
    ...replies,
  });
  await pressButton('Fares');
  await pressButton('Edit Mini fares');
  await enterText('Per kilometre (₹)', text);
  return server;
}

async function reviewPerKmRate(text, replies) {
  const server = await editPerKmRate(text, replies);
  await pressButton('Review change');
  return server;
}

describe('FaresScreen', () => {
  it('saves the edited amount with the unchanged ones', async () => {
    const server = await reviewPerKmRate('13.5');

    await pressButton('Save fares');

    await screen.findByText('Mini fares saved.');
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      base: 50,
      perKm: 13.5,
      perMin: 1,
      minimum: 80,
      cancelFee: 30,
    });
  });

  it('sends nothing while an amount is invalid', async () => {
    const server = await reviewPerKmRate('');

    await screen.findByText('Enter an amount, like 12 or 12.50.');
    expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('marks the amount that the server rejects', async () => {
    allowViolations(`${PREVIEW_ROUTE} body/perKm`);
    await reviewPerKmRate('9000', {
      [PREVIEW_ROUTE]: new ErrorReply(422, 'invalid_input', { fields: { perKm: 'too large' } }),
    });

    expect(await screen.findByText('That amount is too high or too low.')).toBeOnTheScreen();
  });

  it('shows the sample fare before and after the change', async () => {
    await reviewPerKmRate('13.5');

    expect(await screen.findByLabelText('Before, ₹125')).toBeOnTheScreen();
    expect(screen.getByLabelText('After, ₹133')).toBeOnTheScreen();
  });

  it('lists the changed amount', async () => {
    await reviewPerKmRate('14');

    expect(await screen.findByText('₹12 to ₹14')).toBeOnTheScreen();
  });

  it('saves nothing before the confirmation', async () => {
    const server = await reviewPerKmRate('13.5');

    await screen.findByText('Change Mini fares?');
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('keeps the edit on returning from the confirmation', async () => {
    await reviewPerKmRate('13.5');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Per kilometre (₹)')).toHaveDisplayValue('13.5');
  });

  it('discards an edit that the back button dismissed', async () => {
    await editPerKmRate('1200');
    await fireEventAsync(screen.getByLabelText('Per kilometre (₹)'), 'requestClose');

    await pressButton('Edit Mini fares');

    expect(screen.getByLabelText('Per kilometre (₹)')).toHaveDisplayValue('12');
  });
});
