import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildCompletedRide, buildPage, buildPayment } from '../../support/factories/index';
import { buildReport } from '../../support/factories/operations';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const REPORT_ROUTE = 'POST /rides/ride-1/reports';
const TEXT_LABEL = 'Tell us what happened';

async function renderReportFromCollect(reply = buildReport()) {
  const { server } = await renderDriverApp({
    ride: buildCompletedRide(),
    replies: { [REPORT_ROUTE]: reply },
  });
  await pressButton('Report passenger');
  return server;
}

async function submitReport() {
  await pressByRole('radio', 'Abuse');
  await enterText(TEXT_LABEL, 'She shouted at me.');
  await pressButton('Send report');
}

describe('ReportScreen', () => {
  it('returns the driver to Collect after the report is sent', async () => {
    await renderReportFromCollect();

    await submitReport();

    expect(await screen.findByText('Report sent. Our team will review it.')).toBeOnTheScreen();
    expect(await screen.findByText('Collect cash from Ananya')).toBeOnTheScreen();
  });

  it('sends a passenger’s report from the ride detail', async () => {
    const ride = buildCompletedRide({ payment: buildPayment({ status: 'paid' }) });
    const server = createFakeServer();
    server.setReply('GET /rides', buildPage([ride]));
    server.setReply(REPORT_ROUTE, buildReport());
    await renderApp({ server, ride });
    await pressByRole('tab', 'Rides');
    await pressButton(/Forum Mall/);
    await pressButton('Report driver');

    await submitReport();

    expect(server.getRequests(REPORT_ROUTE)[0].body).toEqual({
      reason: 'abuse',
      text: 'She shouted at me.',
    });
  });

  it('rejects a report without a reason', async () => {
    const server = await renderReportFromCollect();
    await enterText(TEXT_LABEL, 'She shouted at me.');

    await pressButton('Send report');

    expect(screen.getByRole('alert', { name: 'Choose what went wrong.' })).toBeOnTheScreen();
    expect(server.getRequests(REPORT_ROUTE)).toEqual([]);
  });

  it('keeps the text when sending fails', async () => {
    await renderReportFromCollect(failConnection);

    await submitReport();

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('She shouted at me.');
  });
});
