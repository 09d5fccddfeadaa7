import { screen } from '@testing-library/react-native';

import { GUEST } from '../../support/factories/guest';
import {
  buildIncident,
  buildIncidentEvent,
  DRIVER_IDENTITY_FIELDS,
  REPORTER,
  RIDE_FREE_FIELDS,
  THREE_CONTACT_FIELDS,
} from '../../support/factories/incidents';
import { openIncident, renderAlerts } from '../../support/incidentScreens';
import { pressButton } from '../../support/interactions';

const BOOKER = { id: 'user-1', name: 'Ananya Rao', role: 'passenger', status: 'active' };

describe('the emergency contacts of an incident', () => {
  it('are each listed with a delivery status', async () => {
    await openIncident(buildIncident(THREE_CONTACT_FIELDS));

    const rows = screen.getAllByText(/^(Amma|Kavya|Rohan|Text .*)$/);
    expect(rows.map((row) => row.props.children)).toEqual([
      'Amma',
      'Text sent',
      'Kavya',
      'Text failed. Call them.',
      'Rohan',
      'Text not sent yet',
    ]);
  });

  it('include an alerted contact that the reporter has since removed', async () => {
    await openIncident(buildIncident({ ...THREE_CONTACT_FIELDS, reporter: REPORTER }));

    expect(screen.getByRole('button', { name: 'Call Kavya' })).toBeOnTheScreen();
  });

  it('show one failed SMS on the queue card', async () => {
    await renderAlerts(buildIncident(THREE_CONTACT_FIELDS));

    expect(
      await screen.findByText('1 of 3 emergency contacts texted. Call those we couldn’t text.'),
    ).toBeOnTheScreen();
  });
});

describe('an incident about the driver’s identity', () => {
  it.each([
    ['selfie_mismatch', /Someone other than Lakshmi Gowda may be driving/],
    ['driver_phone_changed', /Lakshmi Gowda’s account was signed in on another phone/],
  ])('shows the instructions for %s', async (incidentType, instructions) => {
    await openIncident(buildIncident({ incidentType, ...DRIVER_IDENTITY_FIELDS }));

    expect(screen.getByText(instructions)).toBeOnTheScreen();
  });

  it('lists the passenger as the first call', async () => {
    await openIncident(
      buildIncident({ incidentType: 'selfie_mismatch', ...DRIVER_IDENTITY_FIELDS }),
    );

    expect(screen.getByText(/Call first/)).toHaveTextContent(/^Passenger/);
  });

  it('names no passenger to call outside a ride', async () => {
    await openIncident(buildIncident({ ...RIDE_FREE_FIELDS, incidentType: 'selfie_mismatch' }));

    expect(screen.getByText(/^Call Lakshmi Gowda and find out who/)).toBeOnTheScreen();
  });

  it('warns that resolving a mismatch ends the hold', async () => {
    await openIncident(
      buildIncident({ incidentType: 'selfie_mismatch', ...DRIVER_IDENTITY_FIELDS }),
    );

    await pressButton('Resolve');

    expect(await screen.findByText(/Resolving lets Lakshmi Gowda go online/)).toBeOnTheScreen();
  });
});

describe('the marked_safe event of a guest’s incident', () => {
  it.each([
    ['The booker marked her safe', BOOKER],
    ['Marked herself safe', null],
  ])('is titled "%s" for its actor', async (title, actor) => {
    const events = [buildIncidentEvent({ kind: 'marked_safe', actor })];

    await openIncident(buildIncident({ guest: GUEST, events }));

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
