import { screen } from '@testing-library/react-native';

import { allowViolations } from '../../contract/recordedViolations';
import { ErrorReply } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

const UPDATE_ROUTE = 'PUT /ops/fare-rules/mini';
const MINI_RULE = {
  rideType: 'mini',
  base: 50,
  perKm: 12,
  perMin: 1,
  minimum: 80,
  cancelFee: 30,
  currency: 'INR',
};

async function savePerKmRate(text, reply = MINI_RULE) {
  const server = await renderConsole({ 'GET /ops/fare-rules': [MINI_RULE], [UPDATE_ROUTE]: reply });
  await pressButton('Fares');
  await pressButton('Edit Mini fares');
  await enterText('Per kilometre (₹)', text);
  await pressButton('Save fares');
  return server;
}

describe('FaresScreen', () => {
  it('saves the edited amount with the unchanged ones', async () => {
    const server = await savePerKmRate('13.5');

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
    const server = await savePerKmRate('');

    await screen.findByText('Enter an amount, like 12 or 12.50.');
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('marks the amount that the server refuses', async () => {
    allowViolations(`${UPDATE_ROUTE} body/perKm`);
    await savePerKmRate(
      '9000',
      new ErrorReply(422, 'invalid_input', { fields: { perKm: 'too large' } }),
    );

    expect(await screen.findByText('That amount is too high or too low.')).toBeOnTheScreen();
  });
});
