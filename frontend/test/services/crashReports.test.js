import {
  connectCrashReports,
  reportCrash,
  resetCrashReports,
} from '../../src/services/crashReports';
import { saveSessionToken } from '../../src/services/storage/sessionToken';
import { installFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';

const ROUTE = 'POST /client-errors';

let server;

function buildError(column = 2345) {
  const error = new TypeError('no user +919876501234');
  error.stack = `TypeError: ${error.message}\n    at Plate (address at index.bundle:1:${column})`;
  return error;
}

function installGlobalHandler() {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  connectCrashReports();
  return defaultHandler;
}

beforeEach(() => {
  resetCrashReports();
  server = createFakeServer();
  installFakeDevice(server);
});

it('reports the frames of an uncaught error without its message', async () => {
  installGlobalHandler();

  await ErrorUtils.getGlobalHandler()(buildError(), true);

  expect(server.getRequests(ROUTE)[0].body).toMatchObject({
    errorName: 'TypeError',
    stack: '    at Plate (address at index.bundle:1:2345)',
  });
});

it('calls the default handler when the report fails', async () => {
  const defaultHandler = installGlobalHandler();
  const error = buildError();
  server.isReachable = false;

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('omits the session token', async () => {
  await saveSessionToken('session-token');

  await reportCrash(buildError());

  expect(server.getRequests(ROUTE)[0].headers.Authorization).toBeFalsy();
});

it('omits a thrown value that is not an Error', async () => {
  await reportCrash('+919876501234');

  expect(server.getRequests(ROUTE)[0].body).toMatchObject({ errorName: 'NonError', stack: '' });
});

it('reports a repeated error once', async () => {
  await Promise.all([reportCrash(buildError()), reportCrash(buildError())]);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it('sends at most five reports per launch', async () => {
  await Promise.all([1, 2, 3, 4, 5, 6].map((column) => reportCrash(buildError(column))));

  expect(server.getRequests(ROUTE)).toHaveLength(5);
});
