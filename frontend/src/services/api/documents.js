import { getDevice } from '../device';
import { requestJson } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {object} submission
 * @param {string[]} submission.parts The parts to upload. 'registration' includes `vehicle`.
 * @param {Record<string, string>} submission.photoIds By part.
 * @param {{type: string, model: string, plate: string, colour?: string}} submission.vehicle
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
    // A draft that an earlier release saved has no colour.
    if (vehicle.colour) {
      form.append('vehicleColour', vehicle.colour);
    }
  }
  return postForm('/driver/documents', form, onProgress);
}

export async function uploadCheckIn(photoId, onProgress) {
  const form = new FormData();
  form.append('selfie', await getDevice().camera.readFormValue(photoId));
  return postForm('/driver/check-ins', form, onProgress);
}

export async function uploadRenewal(document, photoId, onProgress) {
  const form = new FormData();
  form.append('document', document);
  form.append('photo', await getDevice().camera.readFormValue(photoId));
  return postForm('/driver/renewals', form, onProgress);
}

function postForm(url, form, onProgress) {
  return requestJson({
    method: 'post',
    url,
    data: form,
    // axios would otherwise declare the body URL-encoded, which Android refuses for FormData.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
