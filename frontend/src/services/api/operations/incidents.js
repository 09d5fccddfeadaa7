import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_IncidentView_']>} Unresolved incidents come first, by priority. */
export function fetchIncidents({ status, cursor }) {
  return requestJson({ url: '/ops/incidents', params: { status, cursor } });
}

/** @returns {Promise<Schemas['IncidentDetailView']>} */
export function fetchIncident(incidentId) {
  return requestJson({ url: `/ops/incidents/${incidentId}` });
}

export function takeIncident(incidentId) {
  return requestJson({ method: 'post', url: `/ops/incidents/${incidentId}/ownership` });
}

/** @param {Schemas['NoteRequest']} note */
export function addIncidentNote(incidentId, note) {
  return requestJson({ method: 'post', url: `/ops/incidents/${incidentId}/notes`, data: note });
}

/** Rejects with `incident_changed` if an alarm came after `version`. */
export function resolveIncident(incidentId, version) {
  return requestJson({
    method: 'post',
    url: `/ops/incidents/${incidentId}/resolution`,
    data: { version },
  });
}
