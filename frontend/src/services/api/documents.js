import { getDevice } from '../device';
import { requestJson } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {object} submission
 * @param {string[]} submission.parts The parts to upload. 'registration' includes `vehicle`.
 * @param {Record<string, string>} submission.photoIds By part.
 * @param {{type: string, model: string, plate: string}} submission.vehicle
 * @param {(progress: number) => void} onProgress Receives a value from 0 to 1.
 * @returns {Promise<import('./apiTypes').components['schemas']['DriverProfileView']>}
 */
export async function uploadDocuments({ parts, photoIds, vehicle }, onProgress) {
  const form = new FormData();
  for (const part of parts) {
    form.append(part, await getDevice().camera.readFormValue(photoIds[part]));
  }
  if (parts.includes('registration')) {
    form.append('vehicleType', vehicle.type);
    form.append('vehicleModel', vehicle.model);
    form.append('plate', vehicle.plate);
  }
  return requestJson({
    method: 'post',
    url: '/driver/documents',
    data: form,
    // axios would otherwise declare the body URL-encoded, which Android refuses for FormData.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
