import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { PENDING, ErrorReply, SERVER_ERROR } from '../../dev/gallery/stubServer';
import { buildDefaultReplies } from '../support/defaultReplies';
import { findReplyViolations } from './apiContract';

const STATES_DIRECTORY = join(__dirname, '../../dev/gallery/states');
// This state crashes the app with a ride that the API does not allow.
const CRASH_STATE_NAME = 'crash';
const STATES = readdirSync(STATES_DIRECTORY)
  .flatMap((fileName) => Object.entries(jest.requireActual(join(STATES_DIRECTORY, fileName))))
  .filter(([exportName]) => exportName.endsWith('_STATES'))
  .flatMap(([, states]) => Object.entries(states))
  .filter(([name]) => name !== CRASH_STATE_NAME);
const EMPTY_REQUEST = { params: {}, data: '{}', onUploadProgress() {} };

function isSuccessful(reply) {
  return ![undefined, PENDING, SERVER_ERROR].includes(reply) && !(reply instanceof ErrorReply);
}

function findViolations(replies) {
  return Object.entries(replies)
    .map(([route, reply]) => [route, typeof reply === 'function' ? reply(EMPTY_REQUEST) : reply])
    .filter(([, reply]) => isSuccessful(reply))
    .flatMap(([route, reply]) => findReplyViolations(route, reply));
}

test('the default replies match the API', () => {
  expect(findViolations(buildDefaultReplies())).toEqual([]);
});

test.each(STATES)('the replies of the gallery state %s match the API', (_name, buildState) => {
  const { user, ride, replies } = buildState();

  expect(findViolations({ 'GET /me': user, 'GET /rides/current': ride, ...replies })).toEqual([]);
});
