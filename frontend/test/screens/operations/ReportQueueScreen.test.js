import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/factories';
import { buildReport, pressByRole, renderConsole } from '../../support/operations';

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
  await pressByRole('tab', 'Reports');
  await screen.findByText('She shouted at me.');
  return server;
}

describe('ReportQueueScreen', () => {
  it.each([
    ['Mark actioned', 'actioned'],
    ['Dismiss', 'dismissed'],
  ])('%s sets status=%s', async (label, status) => {
    const server = await openReports();
    server.setReply('GET /ops/reports', buildPage());

    await pressByRole('button', label);

    await screen.findByText('No open reports');
    expect(server.getRequests(DECISION_ROUTE)[0].body).toEqual({ status });
  });

  it('offers no decision on a dismissed report', async () => {
    await openReports();

    await pressByRole('button', 'Dismissed');

    await screen.findByText('Muddy seat.');
    expect(screen.queryByRole('button', { name: 'Mark actioned' })).not.toBeOnTheScreen();
  });
});
