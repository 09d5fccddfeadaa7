// Exports both phone bundles, with source maps, to dist/.

import { execFileSync } from 'node:child_process';

// The hermes-compiler package has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
if (!canCompileBytecode) {
  exportArguments.push('--no-bytecode');
}
execFileSync('expo', exportArguments, { stdio: 'inherit' });
