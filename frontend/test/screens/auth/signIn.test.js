import { screen } from '@testing-library/react-native';

import hindiAuth from '../../../src/locales/hi/auth.json';
import hindiCommon from '../../../src/locales/hi/common.json';
import { buildSentCode, buildTime, buildUser } from '../../support/factories/index';
import { createFakeServer, ErrorReply, failConnection, timeOut } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PHONE = '+919000012345';

let server;

async function submitPhone(text = '90000 12345') {
  const app = await renderApp({ server, user: null });
  await enterText('Mobile number', text);
  await pressButton('Send code');
  return app;
}

async function submitCode(text = '482916') {
  const app = await submitPhone();
  await enterText('6-digit code', text);
  return app;
}

beforeEach(() => {
  server = createFakeServer();
  server.setReply('POST /auth/otp/request', buildSentCode({ phone: PHONE }));
  server.setReply('POST /auth/otp/verify', { token: 'new-token', user: null });
});

describe('phone number', () => {
  it('shows an example number', async () => {
    await renderApp({ server, user: null });

    expect(await screen.findByPlaceholderText('e.g. 98765 43210')).toBeOnTheScreen();
  });

  it('shows where the code was sent', async () => {
    await submitPhone();

    expect(await screen.findByText('Sent by SMS to +91 90000 12345')).toBeOnTheScreen();
  });

  it.each(['9000', '1800 425 1111'])('rejects %s without sending it', async (phone) => {
    await submitPhone(phone);

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid mobile number.');
    expect(server.getRequests('POST /auth/otp/request')).toEqual([]);
  });

  it('explains that a landline cannot receive SMS', async () => {
    server.setReply('POST /auth/otp/request', new ErrorReply(422, 'not_mobile_number'));

    await submitPhone('080 2222 1111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t receive SMS/);
  });

  it('applies the chosen country code to the typed number', async () => {
    await renderApp({ server, user: null });
    await enterText('Mobile number', '07400 123456');
    await pressButton('Country code +91');
    await enterText('Search by country or code', 'united k');
    await pressButton('United Kingdom, +44');

    await pressButton('Send code');

    expect(server.getRequests('POST /auth/otp/request')[0].body).toEqual({
      phone: '+447400123456',
    });
  });

  it('keeps the number after a timeout', async () => {
    server.setReply('POST /auth/otp/request', timeOut);

    await submitPhone();

    expect(await screen.findByRole('alert')).toHaveTextContent(/That took too long/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('90000 12345');
  });

  it('shows that no SMS was sent inside the resend delay', async () => {
    const errorReply = new ErrorReply(429, 'resend_too_soon', { retryAt: buildTime(20) });
    server.setReply('POST /auth/otp/request', errorReply);

    await submitPhone();

    expect(await screen.findByText(/no new SMS was sent/)).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('is submitted on the sixth digit, in any script', async () => {
    await submitCode('४८२ ९१६');

    await screen.findByText('Tell us about you');
    expect(server.getRequests('POST /auth/otp/verify')[0].body).toEqual({
      phone: PHONE,
      code: '482916',
    });
  });

  it('stores the token securely', async () => {
    const { device } = await submitCode();

    await screen.findByText('Tell us about you');
    expect(await device.secureStorage.getItem('sessionToken')).toBe('new-token');
  });

  it('opens Home for a registered user', async () => {
    server.setReply('POST /auth/otp/verify', { token: 'new-token', user: buildUser() });

    await submitCode();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it.each([422, 401])('shows the remaining attempts after a wrong code (%i)', async (status) => {
    const errorReply = new ErrorReply(status, 'wrong_sign_in_code', { attemptsLeft: 4 });
    server.setReply('POST /auth/otp/verify', errorReply);

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code didn’t match. 4 attempts left.',
    );
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('shows the lock expiry of a number', async () => {
    const retryAt = new Date(2027, 0, 10, 20, 47).toISOString();
    server.setReply('POST /auth/otp/verify', new ErrorReply(429, 'sign_in_locked', { retryAt }));

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again after 8:47 pm/);
  });

  it('can be verified again after a connection failure', async () => {
    server.setReply('POST /auth/otp/verify', failConnection);
    await submitCode();
    await screen.findByRole('alert');
    server.setReply('POST /auth/otp/verify', { token: 'new-token', user: null });

    await pressButton('Verify');

    expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
  });

  it('cannot be resent before the delay ends', async () => {
    await submitPhone();

    expect(await screen.findByText(/^Resend in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  });

  it('restarts the delay when it is resent', async () => {
    server.setReply(
      'POST /auth/otp/request',
      buildSentCode({ phone: PHONE, resendAt: buildTime(-1) }),
    );
    await submitPhone();
    await screen.findByText('Enter the 6-digit code');
    server.setReply('POST /auth/otp/request', buildSentCode({ phone: PHONE }));

    await pressButton('Resend code');

    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
    expect(screen.getByText(/^Resend in 0:\d\d$/)).toBeOnTheScreen();
  });
});

describe('name and role', () => {
  it('registers the chosen role', async () => {
    server.setReply('POST /me', buildUser({ role: 'driver' }));
    await submitCode();
    await enterText('Full name', ' Lakshmi  Devi ');
    await pressByRole('radio', /I want to drive/);

    await pressButton('Continue');

    await screen.findByRole('tab', { name: 'Profile' });
    expect(server.getRequests('POST /me')[0].body).toEqual({
      name: 'Lakshmi Devi',
      role: 'driver',
    });
  });

  it('explains a name that is too short', async () => {
    await submitCode();
    await enterText('Full name', 'A');

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter your name, in 2 to 50 characters, including a letter.',
    );
  });

  it('explains a link in the name', async () => {
    server.setReply('POST /me', new ErrorReply(422, 'link_in_name'));
    await submitCode();
    await enterText('Full name', 'example.com');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/web address/);
  });

  it('keeps the name when saving fails', async () => {
    server.setReply('POST /me', failConnection);
    await submitCode();
    await enterText('Full name', 'Ananya Rao');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t reach Vahini/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ananya Rao');
  });

  it('continues when an earlier attempt was saved', async () => {
    server.setReply('POST /me', new ErrorReply(409, 'already_registered'));
    server.setReply('GET /me', buildUser());
    await submitCode();
    await enterText('Full name', 'Ananya Rao');

    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('registers the selected language', async () => {
    server.setReply('POST /me', buildUser({ language: 'hi' }));
    await renderApp({ server, user: null });
    await pressButton('Language, English');
    await pressByRole('radio', 'हिन्दी');
    await enterText(hindiAuth.welcome.phoneLabel, '9000012345');
    await pressButton(hindiAuth.welcome.sendCode);
    await enterText(hindiAuth.code.label, '482916');
    await enterText(hindiAuth.registration.nameLabel, 'अनन्या');

    await pressButton(hindiCommon.continue);

    expect(server.getRequests('POST /me')[0].body.language).toBe('hi');
  });

  it('keeps the name when the discard confirmation is cancelled', async () => {
    await submitCode();
    await enterText('Full name', 'Ananya Rao');
    await pressButton('Back');

    await pressButton('Keep this number');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ananya Rao');
  });

  it('returns to the phone number after the discard confirmation', async () => {
    await submitCode();
    await screen.findByText('Tell us about you');
    await pressButton('Back');

    await pressButton('Yes, change number');

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });
});
