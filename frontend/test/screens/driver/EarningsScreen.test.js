import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildEarning, buildWeekEarnings } from '../../support/factories/earnings';
import { buildPage } from '../../support/factories/index';
import { ErrorReply } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const WEEK_ROUTE = 'GET /driver/earnings';

async function openEarnings({ week = buildWeekEarnings(), entries = buildPage() } = {}) {
  const { server } = await renderDriverApp({
    replies: { [WEEK_ROUTE]: week, 'GET /driver/earnings/entries': entries },
  });
  await pressByRole('tab', 'Earnings');
  return server;
}

describe('EarningsScreen', () => {
  it.each([
    ['total', '₹1,720'],
    ['cash fares', '₹1,000'],
    ['digital fares', '₹680'],
    ['credited fees', '₹40'],
  ])('shows the week’s %s', async (_name, amount) => {
    await openEarnings();

    expect(await screen.findByText(amount)).toBeOnTheScreen();
  });

  it('selects today first', async () => {
    await openEarnings();

    expect(await screen.findByRole('heading', { name: 'Today · 2 trips' })).toBeOnTheScreen();
  });

  it('lists the entries of the day whose bar is pressed', async () => {
    const pages = { '2027-01-06': buildPage(), '2027-01-04': buildPage([buildEarning()]) };
    await openEarnings({ entries: ({ params }) => pages[params.day] });

    await pressButton('Mon 4 Jan · 2 trips, ₹1,420');

    expect(await screen.findByText('Indiranagar to Koramangala')).toBeOnTheScreen();
  });

  it('disables the bar of a future day', async () => {
    await openEarnings();

    expect(await screen.findByRole('button', { name: /Thu 7 Jan/ })).toBeDisabled();
  });

  it('loads weeks before the previous week', async () => {
    const weeks = [1720, 900, 450].map((amount) => buildWeekEarnings({ amount }));
    await openEarnings({ week: ({ params }) => weeks[params.weeksAgo] });

    await pressButton('Last week');
    await pressButton('Earlier week');

    expect(await screen.findByText('₹450')).toBeOnTheScreen();
  });

  it('keeps the week buttons while an earlier week loads', async () => {
    const weeks = [buildWeekEarnings(), new Promise(() => {}), buildWeekEarnings({ amount: 450 })];
    await openEarnings({ week: ({ params }) => weeks[params.weeksAgo] });
    await pressButton('Last week');

    await pressButton('Earlier week');

    expect(await screen.findByText('₹450')).toBeOnTheScreen();
  });

  it('shows the empty state for a day without entries', async () => {
    await openEarnings();

    expect(await screen.findByText('Nothing earned on this day')).toBeOnTheScreen();
  });

  it.each([
    [690, 'Vahini owes you, ₹690'],
    [-30, 'You owe Vahini, ₹30'],
    [0, /Nothing to settle/],
  ])('names the debtor for a balance of %d', async (balance, name) => {
    await openEarnings({ week: buildWeekEarnings({ balance }) });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('subtracts collected fees in the balance breakdown', async () => {
    await openEarnings();

    await pressButton(/Vahini owes you/);

    expect(await screen.findByText('−₹30')).toBeOnTheScreen();
  });

  it('labels a fare that was paid later', async () => {
    await openEarnings({ entries: buildPage([buildEarning({ kind: 'late_fare' })]) });

    expect(await screen.findByText(/Fare paid later/)).toBeOnTheScreen();
  });

  it('explains a negative late fare', async () => {
    await openEarnings({ entries: buildPage([buildEarning({ kind: 'late_fare', amount: -125 })]) });

    expect(await screen.findByText(/Fare waived and taken back/)).toBeOnTheScreen();
  });

  it('explains a negative fee credit', async () => {
    const entry = buildEarning({ kind: 'fee_credited', amount: -30 });
    await openEarnings({ entries: buildPage([entry]) });

    expect(await screen.findByText(/Fee waived and taken back/)).toBeOnTheScreen();
  });

  it('reloads on a data.changed event', async () => {
    const server = await openEarnings();
    await screen.findByText('₹1,720');
    server.setReply(WEEK_ROUTE, buildWeekEarnings({ amount: 1845 }));

    await server.emit({ type: 'data.changed', topic: 'driver' });

    expect(await screen.findByText('₹1,845')).toBeOnTheScreen();
  });

  it('loads the week on retry after a failure', async () => {
    const server = await openEarnings({ week: new ErrorReply(500, 'internal_error') });
    await screen.findByText('That didn’t load');
    server.setReply(WEEK_ROUTE, buildWeekEarnings());

    await pressButton('Try again');

    expect(await screen.findByText('₹1,720')).toBeOnTheScreen();
  });
});
