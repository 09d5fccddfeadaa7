import { AppState } from 'react-native';

import { getDevice } from '../device';

/**
 * Shares the phone's one background location task between named consumers.
 *
 * @typedef {import('../device').UpdateRequest} UpdateRequest
 *
 * @typedef {object} LocationConsumer
 * @property {(positions: import('../device').Position[]) => Promise<void>} handlePositions Receives
 *   every batch, oldest first, also while only another consumer has requested updates.
 * @property {() => Promise<boolean>} isActive Must answer from storage after a process restart,
 *   which the task survives and the requests do not.
 */

/** @type {Map<string, LocationConsumer>} */
const consumersByName = new Map();
/** @type {Map<string, UpdateRequest>} In the order of their first start. */
const requestsByName = new Map();
/** @type {string | null} The serialized request that this process has started the task with. */
let appliedRequestJson = null;
let lastOperation = Promise.resolve();

export function connectLocationUpdates() {
  requestsByName.clear();
  appliedRequestJson = null;
  getDevice().location.setPositionListener(dispatchPositions);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      enqueueOperation(tryApplyRequests);
    }
  });
}

/**
 * @param {string} name
 * @param {LocationConsumer} consumer
 */
export function registerLocationConsumer(name, consumer) {
  consumersByName.set(name, consumer);
}

/**
 * Starts the task or changes its options; an unchanged request does nothing. The task runs at the
 * shortest requested interval and shows the notification of the consumer that started last.
 *
 * Rejects without permission, with location services off, and on Android in the background. The
 * request is kept, and applied by the next call or on the next return to the foreground.
 *
 * @param {string} name
 * @param {UpdateRequest} request
 */
export function startLocationUpdates(name, request) {
  requestsByName.set(name, request);
  return enqueueOperation(applyRequests);
}

/** Withdraws the request of `name`, and stops the task unless another consumer needs it. */
export function stopLocationUpdates(name) {
  requestsByName.delete(name);
  return enqueueOperation(async () => {
    if (requestsByName.size > 0) {
      await tryApplyRequests();
    } else if (!(await isOtherConsumerActive(name))) {
      await stopTask();
    }
  });
}

/** Stops and starts a task that delivers no positions. Call it only in the foreground. */
export function restartLocationUpdates() {
  return enqueueOperation(async () => {
    await stopTask();
    await applyRequests();
  });
}

// The adapter's stop takes two native calls, so an interleaved start would be lost.
function enqueueOperation(operation) {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

async function applyRequests() {
  const requests = [...requestsByName.values()];
  if (requests.length === 0) {
    return;
  }
  const request = {
    intervalMs: Math.min(...requests.map(({ intervalMs }) => intervalMs)),
    notification: requests.at(-1).notification,
  };
  const requestJson = JSON.stringify(request);
  if (requestJson !== appliedRequestJson) {
    appliedRequestJson = null;
    await getDevice().location.startUpdates(request);
    appliedRequestJson = requestJson;
  }
}

// After a rejection a running task continues with its previous options.
function tryApplyRequests() {
  return applyRequests().catch(() => {});
}

function stopTask() {
  appliedRequestJson = null;
  return getDevice().location.stopUpdates();
}

async function isOtherConsumerActive(name) {
  const otherConsumers = [...consumersByName].filter(([otherName]) => otherName !== name);
  const results = await Promise.all(otherConsumers.map(([, consumer]) => consumer.isActive()));
  return results.includes(true);
}

// The system may suspend the app once this settles, so a failure waits for the other consumers.
async function dispatchPositions(positions) {
  const results = await Promise.allSettled(
    [...consumersByName.values()].map((consumer) => consumer.handlePositions(positions)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
