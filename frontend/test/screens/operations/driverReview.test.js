import { fireEventAsync, screen } from '@testing-library/react-native';

import { getDevice } from '../../../src/services/device';
import { buildPage, buildWorkload } from '../../support/factories/index';
import { buildApplication } from '../../support/factories/operations';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

const APPROVAL_ROUTE = 'POST /ops/drivers/driver-1/approval';
const REJECTION_ROUTE = 'POST /ops/drivers/driver-1/rejection';
const REJECTED = { verification: 'rejected', rejectionReason: 'Too dark', rejectedParts: ['id'] };

async function openReview(replies) {
  const server = await renderConsole({
    'GET /ops/drivers': buildPage([buildApplication()]),
    'GET /ops/drivers/driver-1': buildApplication(),
    ...replies,
  });
  await pressByRole('tab', /Drivers/);
  await pressButton(/Shobha Naik/);
  return server;
}

function openApplication(overrides) {
  const application = buildApplication(overrides);
  return openReview({
    'GET /ops/drivers/driver-1': application,
    [APPROVAL_ROUTE]: application,
    [REJECTION_ROUTE]: application,
  });
}

async function checkAllBoxes() {
  await pressByRole('checkbox', 'Documents are readable');
  await pressByRole('checkbox', 'Selfie matches licence and ID');
  await pressByRole('checkbox', 'ID shows a woman');
  await pressByRole('checkbox', 'Plate matches registration');
}

async function rejectLicence() {
  await pressButton('Reject');
  await pressByRole('checkbox', 'Driving licence');
  await enterText('Reason', ' The photo is blurred. ');
  await pressButton('Reject application');
}

describe('DriverQueueScreen', () => {
  it('lists a new application when the server announces a change', async () => {
    const server = await renderConsole({});
    await pressByRole('tab', 'Drivers');
    await screen.findByText('Nobody is waiting');
    server.setReply('GET /ops/drivers', buildPage([buildApplication()]));

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByText('Shobha Naik')).toBeOnTheScreen();
  });

  it('counts the pending applications on its tab', async () => {
    await renderConsole({ 'GET /ops/workload': buildWorkload({ pendingDriverCount: 6 }) });

    expect(await screen.findByRole('tab', { name: 'Drivers, 6 waiting' })).toBeOnTheScreen();
  });
});

describe('DriverReviewScreen', () => {
  it('shows the application’s position in the pending queue', async () => {
    const earlierApplication = buildApplication({ id: 'driver-2', name: 'Farah Khan' });

    await openReview({
      'GET /ops/drivers': buildPage([earlierApplication, buildApplication()]),
      'GET /ops/workload': buildWorkload({ pendingDriverCount: 6 }),
    });

    expect(await screen.findByText('2 of 6')).toBeOnTheScreen();
  });

  it('does not count a rejected document as received', async () => {
    const application = buildApplication({ verification: 'rejected', rejectedParts: ['id'] });

    await openReview({ 'GET /ops/drivers/driver-1': application });

    expect(await screen.findByText('3 of 4 received')).toBeOnTheScreen();
  });

  it('plays the selection haptic when a checkbox is checked', async () => {
    await openReview();

    await pressByRole('checkbox', 'ID shows a woman');

    expect(getDevice().haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  it('disables Approve while one checkbox is unchecked', async () => {
    await openReview();
    await checkAllBoxes();

    await pressByRole('checkbox', 'ID shows a woman');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('approves the submission that was reviewed', async () => {
    const server = await openReview({ [APPROVAL_ROUTE]: buildApplication() });
    await checkAllBoxes();

    await pressButton('Approve');

    await screen.findByText('Shobha Naik is approved and can go online.');
    expect(server.getRequests(APPROVAL_ROUTE)[0].body).toEqual({
      documentsReadable: true,
      selfieMatches: true,
      womanConfirmed: true,
      plateMatches: true,
      name: 'Shobha Naik',
      verification: 'pending',
      submittedAt: '2026-01-05T04:30:00Z',
    });
  });

  it('sends a valid-until date with the approval', async () => {
    const server = await openApplication();
    await checkAllBoxes();
    await enterText('Insurance valid until', '4/3/2041');

    await pressButton('Approve');

    expect(server.getRequests(APPROVAL_ROUTE)[0].body.insuranceValidUntil).toBe('2041-03-04');
  });

  it('does not approve with an ambiguous date', async () => {
    const server = await openApplication();
    await checkAllBoxes();
    await enterText('Licence valid until', '1122041');

    await pressButton('Approve');

    await screen.findByText(/That could be more than one date/);
    expect(server.getRequests(APPROVAL_ROUTE)).toEqual([]);
  });

  it('clears the checklist when the driver submits new documents', async () => {
    const server = await openReview();
    await checkAllBoxes();
    server.setReply(
      'GET /ops/drivers/driver-1',
      buildApplication({ submittedAt: '2026-01-06T04:30:00Z' }),
    );

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByText(/4 checks left/)).toBeOnTheScreen();
  });

  it('explains an approval that fails because of newer documents', async () => {
    await openReview({ [APPROVAL_ROUTE]: new ErrorReply(409, 'application_changed') });
    await checkAllBoxes();

    await pressButton('Approve');

    expect(await screen.findByText(/She has just sent new documents/)).toBeOnTheScreen();
  });

  it('rejects with the reason, the failed parts and the reviewed submission', async () => {
    const server = await openReview({ [REJECTION_ROUTE]: buildApplication() });

    await rejectLicence();

    await screen.findByText('Shobha Naik has been told what to send again.');
    expect(server.getRequests(REJECTION_ROUTE)[0].body).toEqual({
      reason: 'The photo is blurred.',
      parts: ['licence'],
      verification: 'pending',
      submittedAt: '2026-01-05T04:30:00Z',
    });
  });

  it('disables the rejection until a failed part is selected', async () => {
    await openReview();
    await pressButton('Reject');

    await enterText('Reason', 'The photo is blurred.');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Reject application' })).toBeDisabled();
  });

  it('keeps the reason when the rejection fails', async () => {
    await openReview({ [REJECTION_ROUTE]: failConnection });

    await rejectLicence();

    await screen.findByText(/We can’t reach Vahini/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(' The photo is blurred. ');
  });

  it('keeps an unsent reason after the operator leaves the screen', async () => {
    await openReview();
    await pressButton('Reject');
    await enterText('Reason', 'The photo is blurred.');
    await pressButton('Cancel');
    await pressButton('Back');

    await pressButton(/Shobha Naik/);
    await pressButton('Reject');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The photo is blurred.');
  });

  it('clears the checklist when the name changes', async () => {
    const server = await openReview();
    await checkAllBoxes();
    server.setReply('GET /ops/drivers/driver-1', buildApplication({ name: 'Shobha Rao' }));

    await server.emit(OPERATIONS_CHANGED);

    expect(await screen.findByText(/4 checks left/)).toBeOnTheScreen();
  });

  it.each([
    [
      'Passengers see the approved name, Shobha Rao.',
      { verification: 'approved', verifiedName: 'Shobha Rao' },
    ],
    ['Suspended', { suspensionReason: 'Abuse' }],
    ['Sent again', { resentParts: ['id'] }],
    [
      'Rejected last time: Selfie',
      { previousRejectedParts: ['selfie'], previousRejectionReason: 'Too dark' },
    ],
    [
      'Farah Khan',
      { samePlateDrivers: [{ id: 'driver-2', name: 'Farah Khan', verification: 'approved' }] },
    ],
  ])('shows "%s"', async (expectedText, overrides) => {
    await openApplication(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('starts an amendment from the stored reason and parts', async () => {
    const server = await openApplication(REJECTED);
    await pressButton('Amend');
    await pressByRole('checkbox', 'Selfie');

    await pressButton('Save changes');

    await screen.findByText(/now sees this reason/);
    expect(server.getRequests(REJECTION_ROUTE)[0].body).toMatchObject({
      reason: 'Too dark',
      parts: ['id', 'selfie'],
    });
  });

  it('reverses a rejection after the checklist', async () => {
    const server = await openApplication(REJECTED);
    await checkAllBoxes();

    await pressButton('Approve');

    await screen.findByText(/is approved/);
    expect(server.getRequests(APPROVAL_ROUTE)[0].body.verification).toBe('rejected');
  });

  it.each([
    ['arriving', /cancelled without a fee/],
    ['in_trip', /That trip continues/],
  ])(
    'describes the effect of a withdrawal on a ride in status %s',
    async (activeRideStatus, expectedText) => {
      await openApplication({ verification: 'approved', activeRideStatus });

      await pressButton('Withdraw approval');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('opens a document in the viewer', async () => {
    await openReview();

    await pressButton('Enlarge ID document');

    expect(await screen.findByRole('heading', { name: 'ID document' })).toBeOnTheScreen();
  });

  it('loads a document again after its photo fails', async () => {
    await openReview();
    await pressButton('Enlarge ID document');
    await fireEventAsync(await screen.findByLabelText('ID document'), 'error', {
      nativeEvent: { error: 'timeout' },
    });

    await pressButton('Try again');

    expect(screen.getByLabelText('ID document')).toBeOnTheScreen();
  });

  it('loads the application on retry after a failure', async () => {
    const server = await openReview({ 'GET /ops/drivers/driver-1': failConnection });
    await screen.findByText('That didn’t load');
    server.setReply('GET /ops/drivers/driver-1', buildApplication());

    await pressButton('Try again');

    expect(await screen.findByText('Maruti Swift')).toBeOnTheScreen();
  });
});
