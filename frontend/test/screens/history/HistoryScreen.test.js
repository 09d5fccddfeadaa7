import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildUser,
} from '../../support/factories/index';
import { buildFee } from '../../support/factories/payments';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { openHistory } from '../../support/history';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function buildPaidRide(dropLabel) {
  return buildCompletedRide({
    id: dropLabel,
    drop: { lat: 12.97, lng: 77.59, label: dropLabel, area: 'Central' },
    payment: buildPayment({ status: 'paid' }),
  });
}

async function renderHistory(reply, user = buildUser()) {
  const server = createFakeServer();
  server.setReply('GET /rides', reply);
  await renderApp({ server, user });
  await openHistory(user);
  return server;
}

describe('HistoryScreen', () => {
  it('shows a driver the fare apart from a carried fee', async () => {
    const ride = buildCompletedRide({ carriedFee: 30, totalAmount: 155 });
    await renderHistory(buildPage([ride]), buildUser({ id: 'driver-1', role: 'driver' }));

    expect(await screen.findByText('Plus ₹30 in earlier fees')).toBeOnTheScreen();
    expect(screen.getByText('₹125')).toBeOnTheScreen();
  });

  it.each([
    ['open', /Fee due/],
    ['settled', /Fee settled/],
    ['waived', /Fee waived/],
  ])('shows a cancelled ride’s fee that is %s', async (status, expectedText) => {
    await renderHistory(buildPage([buildCancelledRide({ fee: buildFee({ status }) })]));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('₹30')).toBeOnTheScreen();
  });

  it('marks a ride whose total has become an open fee as not paid', async () => {
    const fee = buildFee({ kind: 'unpaid_ride', amount: 125 });
    await renderHistory(buildPage([buildCompletedRide({ fee })]));

    expect(await screen.findByText('Not paid')).toBeOnTheScreen();
  });

  it('navigates from an empty history to Home', async () => {
    await renderHistory(buildPage());

    await pressButton('Book a ride');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('does not ask a driver to book a ride', async () => {
    await renderHistory(buildPage(), buildUser({ role: 'driver' }));

    expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
  });

  it('lists a ride with its distance, total and payment status', async () => {
    await renderHistory(buildPage([buildPaidRide('Cubbon Park')]));

    const item = await screen.findByRole('button', { name: /Cubbon Park/ });

    expect(item).toHaveTextContent(/₹125.*5\.0 km.*Paid/);
  });

  it('shows one heading for rides of the same day', async () => {
    await renderHistory(buildPage([buildPaidRide('Cubbon Park'), buildPaidRide('Lalbagh')]));

    expect(await screen.findAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    const pages = {
      first: buildPage([buildPaidRide('Cubbon Park')], 'second'),
      second: buildPage([buildPaidRide('Lalbagh')]),
    };
    await renderHistory(({ params }) => pages[params.cursor ?? 'first']);

    await fireEventAsync(await screen.findByText('Cubbon Park'), 'endReached');

    expect(await screen.findByText('Lalbagh')).toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    const server = await renderHistory(buildPage([buildPaidRide('Cubbon Park')]));
    const item = await screen.findByText('Cubbon Park');
    server.setReply('GET /rides', buildPage([buildPaidRide('Lalbagh')]));

    await fireEventAsync(item, 'refresh');

    expect(await screen.findByText('Lalbagh')).toBeOnTheScreen();
  });

  it('shows only the rides of the selected filter', async () => {
    const pages = {
      all: buildPage([buildPaidRide('Cubbon Park'), buildCancelledRide()]),
      completed: buildPage([buildPaidRide('Cubbon Park')]),
    };
    await renderHistory(({ params }) => pages[params.status ?? 'all']);

    await pressButton('Completed');
    await screen.findByText('Cubbon Park');

    expect(screen.queryByText('Forum Mall')).not.toBeOnTheScreen();
  });

  it('loads the rides on retry after a failure', async () => {
    const server = await renderHistory(failConnection);
    const retryButton = await screen.findByRole('button', { name: 'Try again', disabled: false });
    server.setReply('GET /rides', buildPage([buildPaidRide('Cubbon Park')]));

    await fireEventAsync.press(retryButton);

    expect(await screen.findByText('Cubbon Park')).toBeOnTheScreen();
  });
});
