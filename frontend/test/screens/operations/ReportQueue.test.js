import { screen } from '@testing-library/react-native';

import { buildPage, buildTime } from '../../support/factories';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';
import { buildReport } from '../../support/operationsFactories';

const DECISION_ROUTE = 'PUT /ops/reports/report-1/status';

async function openReports() {
  const pages = {
    open: buildPage([buildReport()]),
    dismissed: buildPage([buildReport({ status: 'dismissed', text: 'Muddy seat.' })]),
  };
  const server = await renderConsole({
    'GET /ops/reports': ({ params }) => pages[params.status],
    [DECISION_ROUTE]: buildReport(),
  });
  await pressByRole('tab', 'Tickets');
  await pressByRole('radio', 'Reports');
  await screen.findByText('She shouted at me.');
  return server;
}

describe('ReportQueue', () => {
  it('counts open tickets and reports together on the Tickets tab', async () => {
    await renderConsole({ 'GET /ops/workload': { openTicketCount: 2, openReportCount: 3 } });

    expect(await screen.findByRole('tab', { name: 'Tickets, 5 waiting' })).toBeOnTheScreen();
  });

  it.each([
    ['Mark actioned', 'actioned'],
    ['Dismiss', 'dismissed'],
  ])('%s sets status=%s', async (label, status) => {
    const server = await openReports();
    server.setReply('GET /ops/reports', buildPage());

    await pressButton(label);

    await screen.findByText('No open reports');
    expect(server.getRequests(DECISION_ROUTE)[0].body).toEqual({ status });
  });

  it('opens from the notice of a new report', async () => {
    const notice = { id: 'notice-1', kind: 'report_filed', createdAt: buildTime(), readAt: null };
    await renderConsole({
      'GET /notices': buildPage([notice]),
      'GET /ops/reports': buildPage([buildReport()]),
    });
    await pressButton('Inbox');

    await pressButton(/report/);

    expect(await screen.findByText('She shouted at me.')).toBeOnTheScreen();
  });

  it('offers no decision on a dismissed report', async () => {
    await openReports();

    await pressButton('Dismissed');

    await screen.findByText('Muddy seat.');
    expect(screen.queryByRole('button', { name: 'Mark actioned' })).not.toBeOnTheScreen();
  });
});
