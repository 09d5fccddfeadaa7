import { screen } from '@testing-library/react-native';

import { buildPage, buildWorkload } from '../../support/factories/index';
import { buildNotice } from '../../support/factories/messages';
import { buildReport, buildReportDetail } from '../../support/factories/operations';
import { ErrorReply } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

const DECISION_ROUTE = 'PUT /ops/reports/report-1/status';

async function openReports() {
  const pages = {
    open: buildPage([buildReportDetail()]),
    dismissed: buildPage([buildReportDetail({ status: 'dismissed', text: 'Muddy seat.' })]),
  };
  const server = await renderConsole({
    'GET /ops/reports': ({ params }) => pages[params.status],
    [DECISION_ROUTE]: buildReport(),
  });
  await pressByRole('tab', 'Support');
  await pressByRole('radio', 'Reports');
  await screen.findByText('She shouted at me.');
  return server;
}

describe('ReportQueue', () => {
  it('counts open tickets and reports together on the Tickets tab', async () => {
    await renderConsole({
      'GET /ops/workload': buildWorkload({ openTicketCount: 2, openReportCount: 3 }),
    });

    expect(await screen.findByRole('tab', { name: 'Support, 5 waiting' })).toBeOnTheScreen();
  });

  it('marks a report actioned and names the status that was read', async () => {
    const server = await openReports();
    server.setReply('GET /ops/reports', buildPage());

    await pressButton('Mark actioned');

    await screen.findByText('No open reports');
    expect(server.getRequests(DECISION_ROUTE)[0].body).toEqual({
      status: 'actioned',
      expectedStatus: 'open',
    });
  });

  it('guards Mark actioned on a card that moves', async () => {
    const server = await openReports();
    await advancePastPressGuard();
    const newReport = buildReportDetail({ id: 'report-2', text: 'Muddy seat.' });
    server.setReply('GET /ops/reports', buildPage([newReport, buildReportDetail()]));

    await server.emit(OPERATIONS_CHANGED);

    await screen.findByText('Muddy seat.');
    expect(screen.getAllByRole('button', { name: 'Mark actioned', disabled: true })).toHaveLength(
      2,
    );
  });

  it('sends no dismissal before confirmation', async () => {
    const server = await openReports();

    await pressButton('Dismiss');

    await screen.findByText('Dismiss this report?');
    expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  });

  it('dismisses a report after confirmation', async () => {
    const server = await openReports();
    await pressButton('Dismiss');

    await pressButton('Yes, dismiss it');

    await screen.findByText('Report dismissed.');
    expect(server.getRequests(DECISION_ROUTE)[0].body).toEqual({
      status: 'dismissed',
      expectedStatus: 'open',
    });
  });

  it('explains a conflict with the decision of another operator', async () => {
    const server = await openReports();
    server.setReply(DECISION_ROUTE, new ErrorReply(409, 'wrong_state'));

    await pressButton('Mark actioned');

    expect(await screen.findByText(/A colleague has already decided/)).toBeOnTheScreen();
  });

  it('opens from the notice of a new report', async () => {
    const notice = buildNotice({ kind: 'report_filed' });
    await renderConsole({
      'GET /notices': buildPage([notice]),
      'GET /ops/reports': buildPage([buildReportDetail()]),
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
