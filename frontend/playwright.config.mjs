import { defineConfig } from '@playwright/test';
import getPort from 'get-port';
import which from 'which';

const STARTUP_TIMEOUT_MS = 300_000;
const BUNDLE_PATH = '/frontend/dev/index.bundle?platform=web&dev=true&transform.engine=hermes';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Without a result, Playwright uses the browser that `npx playwright install chromium` downloads.
function findChromium() {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? paths.find(Boolean);
}

// E2E_SERVER_URL and E2E_PREVIEW_URL name servers that already run. They are set here otherwise,
// because workers inherit the environment and evaluate this file again.
const webServer = [];

if (!process.env.E2E_SERVER_URL) {
  const port = await getPort();
  process.env.E2E_SERVER_URL = `http://localhost:${port}`;
  webServer.push({
    name: 'Server',
    command: 'poetry run python -m dev.throwaway',
    cwd: '../backend',
    env: { PORT: String(port), SIMULATED_DRIVER_COUNT: '0' },
    url: `${process.env.E2E_SERVER_URL}/health`,
    timeout: STARTUP_TIMEOUT_MS,
    // The server drops its database on SIGTERM.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  });
}

if (!process.env.E2E_PREVIEW_URL) {
  const port = await getPort();
  process.env.E2E_PREVIEW_URL = `http://localhost:${port}`;
  webServer.push({
    name: 'Metro',
    command: `npx expo start --offline --port ${port}`,
    env: { CI: '1' },
    // Waiting for the bundle keeps its build out of the first test's timeout.
    url: process.env.E2E_PREVIEW_URL + BUNDLE_PATH,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

export default defineConfig({
  testDir: 'e2e',
  // The dev server has one clock, which tests advance.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
