import manifest from '../../package.json';

export const APP_VERSION = manifest.version;

/** Compares two versions of the form major.minor.patch. */
export function isVersionBelow(version, minVersion) {
  const minParts = minVersion.split('.');
  const differences = version.split('.').map((part, index) => part - minParts[index]);
  return differences.find((difference) => difference !== 0) < 0;
}
