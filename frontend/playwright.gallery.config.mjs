import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config.mjs';

const METRO_URL = 'http://localhost:8081';
const CAPTURE_TIMEOUT_MS = 1_800_000;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

function defineProject(name, { viewport, ...metadata }) {
  return { name, metadata, use: { viewport } };
}

export default defineConfig({
  testDir: 'dev/gallery',
  testMatch: 'capture.js',
  outputDir: 'captures/results',
  workers: 2,
  timeout: CAPTURE_TIMEOUT_MS,
  reporter: 'list',
  webServer: { command: 'npm start', url: `${METRO_URL}/gallery.html`, reuseExistingServer: true },
  use: {
    ...e2eConfig.use,
    baseURL: METRO_URL,
    screenshot: 'off',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    defineProject('390x844', LARGE_PHONE),
    defineProject('360x640', SMALL_PHONE),
    defineProject('large-text', { ...SMALL_PHONE, fontScale: 1.3 }),
    defineProject('hindi', { ...SMALL_PHONE, language: 'hi' }),
    defineProject('kannada', { ...SMALL_PHONE, language: 'kn' }),
  ],
});
