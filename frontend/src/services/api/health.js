import { requestJson } from './apiClient';

export const HEALTH_PATH = '/health';

export function fetchHealth() {
  return requestJson({ url: HEALTH_PATH });
}
