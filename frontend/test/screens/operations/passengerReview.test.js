import { screen } from '@testing-library/react-native';

import { buildIncident, REPORTER } from '../../support/factories/incidents';
import { buildPage } from '../../support/factories/index';
import { buildAccount } from '../../support/factories/operations';
import { openIncident } from '../../support/incidentScreens';
import { pressButton } from '../../support/interactions';

const INCIDENT = buildIncident({ incidentType: 'repeated_reports', priority: 1 });

describe('a repeated_reports incident', () => {
  it('navigates to the passenger’s account', async () => {
    await openIncident(INCIDENT, {
      [`GET /ops/users/${REPORTER.id}`]: buildAccount(),
      [`GET /ops/users/${REPORTER.id}/rides`]: buildPage(),
    });

    await pressButton('Review her account');

    expect(await screen.findByRole('button', { name: 'Suspend account' })).toBeOnTheScreen();
  });

  it('asks for the review before the resolution', async () => {
    await openIncident(INCIDENT);

    await pressButton('Resolve');

    expect(await screen.findByText(/you have reviewed her reports/)).toBeOnTheScreen();
  });
});
