// Exports both phone bundles, with source maps, to dist/. They are for checks, not for release.

import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

// Metro caches inlined variables in TMPDIR. A separate one keeps this URL out of release builds.
const temporaryDirectory = path.resolve('node_modules/.cache/export-bundles');
mkdirSync(temporaryDirectory, { recursive: true });
const env = {
  EXPO_PUBLIC_API_URL: 'https://api.invalid',
  ...process.env,
  TMPDIR: temporaryDirectory,
};

// The hermes-compiler package has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
if (!canCompileBytecode) {
  exportArguments.push('--no-bytecode');
}
execFileSync('expo', exportArguments, { stdio: 'inherit', env });
