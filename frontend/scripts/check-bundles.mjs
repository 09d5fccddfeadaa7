// Fails when a phone bundle in the given `expo export` directory holds development or test code.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const APP_MODULE = '/frontend/src/App.js';
const DEVELOPMENT_MODULE = /\/frontend\/(dev|test|e2e)\//;

function listBundledModules(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function checkBundle(outputDirectory, platform) {
  const modules = listBundledModules(path.join(outputDirectory, '_expo/static/js', platform));
  // Without this, a change in the source maps' path format would make the check pass unnoticed.
  if (!modules.some((modulePath) => modulePath.endsWith(APP_MODULE))) {
    throw new Error(`No source map of platform=${platform} names ${APP_MODULE}`);
  }
  const developmentModules = modules.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  if (developmentModules.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/ or e2e/`);
}

PLATFORMS.forEach((platform) => checkBundle(process.argv[2], platform));
