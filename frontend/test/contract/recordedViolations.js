const violations = new Set();
const allowedPrefixes = [];

/** Accepts messages that start with `prefix`, in a test whose subject is that very violation. */
export function allowViolations(prefix) {
  allowedPrefixes.push(prefix);
}

/** Fails the current test when it ends: the app would catch an error that a fake throws. */
export function recordViolations(messages) {
  messages.forEach((message) => violations.add(message));
}

/** Throws if a violation has been recorded since the previous call. */
export function assertNoViolations() {
  const messages = [...violations].filter(
    (message) => !allowedPrefixes.some((prefix) => message.startsWith(prefix)),
  );
  violations.clear();
  allowedPrefixes.length = 0;
  if (messages.length > 0) {
    throw new Error(`The traffic differs from backend/openapi.json:\n\n${messages.join('\n')}`);
  }
}

afterEach(assertNoViolations);
