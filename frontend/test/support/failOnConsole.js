import { format } from 'node:util';

/** Fails a test that logs an error or a warning. A test that expects one mocks that method itself. */
export function failOnConsoleOutput() {
  const messages = [];
  const recordMessage = (...values) => messages.push(format(...values));

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  });

  afterEach(() => {
    const testMessages = messages.splice(0);
    if (testMessages.length > 0) {
      throw new Error(`The test logged to the console:\n\n${testMessages.join('\n\n')}`);
    }
  });
}
