import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import {
  buildBalance,
  buildEarning,
  buildMonthEarnings,
  buildSettlementLine,
  buildStatementLine,
  buildWeekEarnings,
} from '../../support/factories/earnings';
import { buildPage } from '../../support/factories/index';
import { ErrorReply } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const WEEK_ROUTE = 'GET /driver/earnings';

async function openEarnings({ week = buildWeekEarnings(), entries = buildPage(), replies } = {}) {
  const { server } = await renderDriverApp({
    replies: { [WEEK_ROUTE]: week, 'GET /driver/earnings/entries': entries, ...replies },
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
    await openEarnings({ replies: { 'GET /driver/balance': buildBalance(balance) } });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the running balance in a week without earnings', async () => {
    await openEarnings({
      week: buildWeekEarnings({ balance: 0 }),
      replies: { 'GET /driver/balance': buildBalance(95) },
    });

    expect(await screen.findByRole('button', { name: 'Vahini owes you, ₹95' })).toBeOnTheScreen();
  });

  it('shows the commission and the net amount', async () => {
    await openEarnings({ week: buildWeekEarnings({ commission: 168, netAmount: 1552 }) });

    expect(await screen.findByText('−₹168')).toBeOnTheScreen();
    expect(screen.getAllByText('₹1,552')).toHaveLength(2);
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

describe('StatementScreen', () => {
  async function openStatement(line) {
    await openEarnings({ replies: { 'GET /driver/statement': buildPage([line]) } });
    await pressButton(/Nothing to settle/);
  }

  it('shows the reference of a settlement', async () => {
    await openStatement(buildSettlementLine());

    expect(await screen.findByText(/Reference UTR402918837465/)).toBeOnTheScreen();
  });

  it('shows the balance after a line', async () => {
    await openStatement(buildStatementLine({ balance: 220 }));

    expect(await screen.findByText('Balance ₹220')).toBeOnTheScreen();
  });

  it('adds nothing to the balance for a cash fare', async () => {
    await openStatement(buildStatementLine({ kind: 'cash_fare', amount: 163, balanceChange: 0 }));

    expect(await screen.findByRole('button', { name: /Cash fare of ₹163/ })).not.toHaveTextContent(
      /\+₹163/,
    );
  });
});

describe('MonthEarningsScreen', () => {
  async function openMonth(reply) {
    await openEarnings({ replies: { 'GET /driver/earnings/month': reply } });
    await pressButton('Month');
  }

  it('lists the days with earnings', async () => {
    await openMonth(buildMonthEarnings());

    expect(await screen.findByText('Mon 4 Jan · 2 trips')).toBeOnTheScreen();
  });

  it('disables Later month for the current month', async () => {
    await openMonth(buildMonthEarnings());

    expect(await screen.findByRole('button', { name: 'Later month' })).toBeDisabled();
  });

  it('loads an earlier month', async () => {
    const months = [buildMonthEarnings(), buildMonthEarnings({ amount: 41_200 })];
    await openMonth(({ params }) => months[params.monthsAgo]);

    await pressButton('Earlier month');

    expect(await screen.findByText('₹41,200')).toBeOnTheScreen();
  });
});
