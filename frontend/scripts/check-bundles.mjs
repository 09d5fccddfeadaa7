// Fails when a phone bundle in the given `expo export` directory holds development or test code, or
// exceeds the size limit.

import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const APP_MODULE = '/frontend/src/App.js';
const DEVELOPMENT_MODULE = /\/frontend\/(dev|test|e2e)\//;
const MAX_BYTECODE_BYTES = 5_000_000;

function listFiles(directory, extension) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

function checkModules(bundleDirectory, platform) {
  const modules = listFiles(bundleDirectory, '.map').flatMap(
    (mapPath) => JSON.parse(readFileSync(mapPath)).sources,
  );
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

function checkBytecodeSize(bundleDirectory, platform) {
  const [bytecodePath] = listFiles(bundleDirectory, '.hbc');
  if (!bytecodePath) {
    console.warn(`${platform}: size not checked, as the export holds no bytecode`);
    return;
  }
  const byteCount = statSync(bytecodePath).size;
  const summary = `${platform}: ${byteCount} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(summary);
  }
  console.log(summary);
}

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  checkModules(bundleDirectory, platform);
  checkBytecodeSize(bundleDirectory, platform);
}
