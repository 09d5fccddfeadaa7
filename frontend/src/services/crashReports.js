import { Platform } from 'react-native';

import { requestJson } from './api/apiClient';
import { APP_VERSION } from './appVersion';

const MAX_REPORTS_PER_LAUNCH = 5;
const MAX_STACK_LENGTH = 8000;
// A fatal error ends the process only after its report.
const REPORT_TIMEOUT_MS = 3000;
const ERROR_NAME_PATTERN = /^[A-Za-z][A-Za-z_ ]{0,63}$/;
const FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

const reportedStacks = new Set();

// The message is omitted because it can quote a name, a phone number or an address.
function describeError(error) {
  if (!(error instanceof Error)) {
    return { errorName: 'NonError', stack: '' };
  }
  const lines = String(error.stack).replace(error.message, '').split('\n');
  const frames = lines.filter((line) => FRAME_PATTERN.test(line));
  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    stack: frames.join('\n').slice(0, MAX_STACK_LENGTH),
  };
}

/** Sends each distinct stack once per launch, without the session token. Never rejects. */
export async function reportCrash(error) {
  const { errorName, stack } = describeError(error);
  if (reportedStacks.has(stack) || reportedStacks.size >= MAX_REPORTS_PER_LAUNCH) {
    return;
  }
  reportedStacks.add(stack);
  await requestJson({
    method: 'post',
    url: '/client-errors',
    headers: { Authorization: false },
    timeout: REPORT_TIMEOUT_MS,
    data: { appVersion: APP_VERSION, platform: Platform.OS, errorName, stack },
  }).catch(() => {});
}

export function resetCrashReports() {
  reportedStacks.clear();
}

/** Reports an uncaught error, then passes it to React Native's own handler. */
export function connectCrashReports() {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await reportCrash(error);
    defaultHandler(error, isFatal);
  });
}
