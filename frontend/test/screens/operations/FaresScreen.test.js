import { fireEventAsync, screen } from '@testing-library/react-native';

import { allowViolations } from '../../contract/recordedViolations';
import { buildFareRule } from '../../support/factories/tariffs';
import { ErrorReply } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';

const UPDATE_ROUTE = 'PUT /ops/fare-rules/mini';
const PREVIEW_ROUTE = 'POST /ops/fare-rules/mini/preview';
const MINI_RULE = buildFareRule();
const PREVIEW = { distanceM: 5000, durationS: 900, currentFare: 125, proposedFare: 133 };

async function openFares(replies) {
  const server = await renderConsole({
    'GET /ops/fare-rules': [MINI_RULE],
    [PREVIEW_ROUTE]: PREVIEW,
    [UPDATE_ROUTE]: MINI_RULE,
    ...replies,
  });
  await pressButton('Manage');
  await pressButton('Fares');
  return server;
}

async function editField(label, text, replies) {
  const server = await openFares(replies);
  await pressButton('Edit Mini fares');
  await enterText(label, text);
  return server;
}

async function reviewField(label, text, replies) {
  const server = await editField(label, text, replies);
  await pressButton('Review change');
  return server;
}

function reviewPerKmRate(text, replies) {
  return reviewField('Per kilometre (₹)', text, replies);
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
      includedKm: 0,
      nightSurchargePercent: 0,
      nightStart: '22:00',
      nightEnd: '05:00',
      freeWaitingMin: 5,
      waitingPerMin: 0,
      waitingIntervalMin: 1,
      commissionPercent: 0,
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

  it('keeps a change that a colleague saved during the confirmation', async () => {
    const server = await reviewPerKmRate('13.5');
    await screen.findByText('Change Mini fares?');
    server.setReply('GET /ops/fare-rules', [buildFareRule({ base: 60 })]);
    await server.emit(OPERATIONS_CHANGED);
    await screen.findByText(/^A colleague has just changed these fares/);
    await pressButton('Review change');

    await pressButton('Save fares');

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({ base: 60, perKm: 13.5 });
  });

  it('keeps the edit on returning from the confirmation', async () => {
    await reviewPerKmRate('13.5');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Per kilometre (₹)')).toHaveDisplayValue('13.5');
  });

  it('discards an edit that the back button dismissed', async () => {
    await editField('Per kilometre (₹)', '1200');
    await fireEventAsync(screen.getByLabelText('Per kilometre (₹)'), 'requestClose');

    await pressButton('Edit Mini fares');

    expect(screen.getByLabelText('Per kilometre (₹)')).toHaveDisplayValue('12');
  });
});

describe('the optional charges of a fare rule', () => {
  it.each([
    ['Included distance (km)', '1.5 km', '0 km to 1.5 km'],
    ['Night surcharge (%)', '50%', '0% to 50%'],
    ['Night starts', '11 pm', '10:00 pm to 11:00 pm'],
    ['Night ends', '6', '5:00 am to 6:00 am'],
    ['Free waiting (min)', '3', '5 min to 3 min'],
    ['Waiting charge (₹)', 'Rs 10', '₹0 to ₹10'],
    ['Charged every (min)', '15', '1 min to 15 min'],
    ['Commission (%)', '12,5', '0% to 12.5%'],
  ])('lists a change of "%s" in the confirmation', async (label, text, expectedChange) => {
    await reviewField(label, text);

    expect(await screen.findByText(expectedChange)).toBeOnTheScreen();
  });

  it.each([
    ['Night starts', '25:00', 'Enter a time, like 22:00 or 10 pm.'],
    ['Night ends', '10 pm', 'Night must end at a different time.'],
    ['Free waiting (min)', '2.5', 'Enter whole minutes, like 5.'],
    ['Commission (%)', 'ten', 'Check “Commission”.'],
  ])('rejects %s="%s"', async (label, text, expectedMessage) => {
    await reviewField(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('lists the night hours of a rule with a surcharge', async () => {
    await openFares({ 'GET /ops/fare-rules': [buildFareRule({ nightSurchargePercent: 10 })] });

    expect(await screen.findByText('10:00 pm')).toBeOnTheScreen();
  });

  it('omits the night hours of a rule without a surcharge', async () => {
    await openFares();

    await screen.findByText('Base fare');
    expect(screen.queryByText('Night starts')).not.toBeOnTheScreen();
  });
});
