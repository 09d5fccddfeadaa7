import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

/** Unsent messages by draft key. They outlive their screen, which a ride offer can replace. */
export const useMessageDraftStore = create(() => ({}));

const reservedRequestIds = new Map();

/** Returns the same ID for `draftKey` until it is released, however the draft is edited. */
export function reserveRequestId(draftKey) {
  if (!reservedRequestIds.has(draftKey)) {
    reservedRequestIds.set(draftKey, randomUUID());
  }
  return reservedRequestIds.get(draftKey);
}

export function releaseRequestId(draftKey) {
  reservedRequestIds.delete(draftKey);
}

/** Each edit gets a new `requestId`, so the server deduplicates only a retry of the same text. */
export function saveMessageDraft(draftKey, text) {
  useMessageDraftStore.setState({ [draftKey]: { text, requestId: randomUUID() } });
}

/** Keeps the draft if it was edited while `sentDraft` was in flight. */
export function discardSentDraft(draftKey, sentDraft) {
  if (useMessageDraftStore.getState()[draftKey] === sentDraft) {
    useMessageDraftStore.setState({ [draftKey]: undefined });
  }
}

export function resetMessageDrafts() {
  useMessageDraftStore.setState({}, true);
  reservedRequestIds.clear();
}
