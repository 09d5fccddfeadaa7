import { pressControl, typeText } from '../steps';
import { buildConsoleState } from './operationsSamples';

function buildExportsState(steps = [], downloadFile = () => new Promise(() => {})) {
  return {
    ...buildConsoleState({}, [pressControl('Manage'), pressControl('Exports'), ...steps]),
    fileSharing: { downloadFile },
  };
}

export const EXPORT_STATES = {
  'operations-exports': () => buildExportsState(),
  'operations-exports-downloading': () => buildExportsState([pressControl('Export rides')]),
  'operations-exports-invalid': () =>
    buildExportsState([typeText('Last day', '9'), pressControl('Export rides')]),
  'operations-exports-failed': () =>
    buildExportsState([pressControl('Export rides')], () => Promise.reject(new Error('Offline'))),
};
