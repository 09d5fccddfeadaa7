import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { PICKUP } from './support/rides';

async function abortResponse(route) {
  await route.fetch();
  await route.abort();
}

test('a new ticket opens although its response is lost', async ({ api, openApp }) => {
  const page = await openApp(await api.createPassenger(), PICKUP);
  await page.getByRole('tab', { name: 'Support' }).click();
  await getButton(page, 'New ticket').click();
  await page.getByRole('radio', { name: 'Payment' }).click();
  await page.getByRole('textbox', { name: 'Tell us what happened' }).fill('I paid twice. ');
  await page.route('**/tickets', abortResponse, { times: 1 });

  await getButton(page, 'Send to support').click();

  await expect(page.getByText('We have your message.')).toBeVisible();
});

test('a typed reply is sent after another operator closes the ticket', async ({ api, openApp }) => {
  // The queue also holds the tickets of other tests.
  const name = `Passenger ${randomInt(1e9)}`;
  const account = await api.createPassenger({ name });
  const data = { category: 'safety', text: 'The street light was out.' };
  const { id } = await api.requestJson('POST', '/tickets', { account, data });
  const page = await openApp(await api.createOperator());
  await page.getByRole('tab', { name: 'Support' }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('We told the city.');
  await api.requestJson('POST', `/tickets/${id}/closure`, { account: await api.createOperator() });
  await expect(page.getByText('This ticket is closed.')).toBeVisible();

  await getButton(page, 'Send').click();

  await expect
    .poll(() => api.requestJson('GET', `/tickets/${id}`, { account }))
    .toMatchObject({ lastMessagePreview: 'We told the city.' });
});
