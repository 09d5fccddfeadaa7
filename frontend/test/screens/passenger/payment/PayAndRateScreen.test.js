import { screen } from '@testing-library/react-native';

import { buildCompletedRide, buildPayment } from '../../../support/factories/index';
import { failConnection } from '../../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const RATING_ROUTE = 'PUT /rides/ride-1/rating';
const COMMENT_LABEL = 'Add a comment (optional)';

async function renderCompletedRide(overrides) {
  const ride = buildCompletedRide(overrides);
  const { server } = await renderApp({ ride });
  server.setReply(RATING_ROUTE, ride);
  await screen.findByText('You’ve arrived');
  return server;
}

function selectFourStars() {
  return pressByRole('radio', '4 stars');
}

function pressPay() {
  return pressButton('Pay driver ₹125');
}

describe('PayAndRateScreen', () => {
  it('itemises the fare with quantities and rates', async () => {
    await renderCompletedRide({ drivenDistanceM: 7034, drivenDurationS: 1771 });

    expect(screen.getByText('Distance, 7.034 km × ₹12')).toBeOnTheScreen();
    expect(screen.getByText('Time, 29.52 min × ₹1')).toBeOnTheScreen();
  });

  it('shows a cap reduction as a negative line', async () => {
    await renderCompletedRide({ fareLines: [{ kind: 'cap_reduction', amount: -18, rate: null }] });

    expect(screen.getByText('Reduced to the fare limit')).toBeOnTheScreen();
    expect(screen.getByText('−₹18')).toBeOnTheScreen();
  });

  it('sends the stars and the trimmed comment', async () => {
    const server = await renderCompletedRide();
    await selectFourStars();
    await enterText(COMMENT_LABEL, ' Careful driver ');

    await pressPay();
    await screen.findByRole('tab', { name: 'Home' });

    expect(server.getRequests(RATING_ROUTE)[0].body).toEqual({
      stars: 4,
      comment: 'Careful driver',
    });
  });

  it('returns to Home without a rating when no stars are selected', async () => {
    const server = await renderCompletedRide();

    await pressPay();
    await screen.findByRole('tab', { name: 'Home' });

    expect(server.getRequests(RATING_ROUTE)).toEqual([]);
  });

  it('asks for stars instead of discarding a comment', async () => {
    await renderCompletedRide();
    await enterText(COMMENT_LABEL, 'Careful driver');

    await pressPay();

    expect(screen.getByText('Choose a star rating to send your comment.')).toBeOnTheScreen();
  });

  it('keeps the comment when the rating fails to save', async () => {
    const server = await renderCompletedRide();
    server.setReply(RATING_ROUTE, failConnection);
    await selectFourStars();
    await enterText(COMMENT_LABEL, 'Careful driver');

    await pressPay();
    await screen.findByText(/couldn’t confirm that your rating was saved/);

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Careful driver');
  });

  it('allows leaving the screen when the rating cannot be saved', async () => {
    const server = await renderCompletedRide();
    server.setReply(RATING_ROUTE, failConnection);
    await selectFourStars();
    await pressPay();

    await pressButton('Continue without rating');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the unsent rating when the driver confirms the cash', async () => {
    const server = await renderCompletedRide();
    await selectFourStars();

    await server.updateRide(
      buildCompletedRide({ version: 6, payment: buildPayment({ status: 'paid' }) }),
    );
    await screen.findByRole('button', { name: 'Done' });

    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  it('offers to report the driver after a low rating', async () => {
    await renderCompletedRide();

    await pressByRole('radio', '2 stars');

    expect(screen.getByRole('button', { name: 'Report driver' })).toBeOnTheScreen();
  });

  it('does not suggest a report after a good rating', async () => {
    await renderCompletedRide();

    await selectFourStars();

    expect(screen.queryByRole('button', { name: 'Report driver' })).not.toBeOnTheScreen();
  });
});
