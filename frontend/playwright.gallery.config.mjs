import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config.mjs';

const METRO_URL = 'http://localhost:8081';
const CAPTURE_TIMEOUT_MS = 900_000;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export default defineConfig({
  testDir: 'dev/gallery',
  testMatch: 'capture.js',
  outputDir: 'captures/results',
  workers: VIEWPORTS.length,
  timeout: CAPTURE_TIMEOUT_MS,
  reporter: 'list',
  webServer: { command: 'npm start', url: `${METRO_URL}/gallery.html`, reuseExistingServer: true },
  use: {
    ...e2eConfig.use,
    baseURL: METRO_URL,
    screenshot: 'off',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
