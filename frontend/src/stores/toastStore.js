import { create } from 'zustand';
import { getErrorMessage } from '../utils/errorMessage';

/** @typedef {{message: string, tone?: 'success' | 'error'}} Toast */

export const useToastStore = create(() => ({ /** @type {Toast | null} */ toast: null }));

/** @param {Toast} toast Replaces the visible toast. */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

/** Hides the toast unless `tone` is 'error', which stays until its timeout so that it is read. */
export function hideToastUnlessError() {
  if (useToastStore.getState().toast?.tone !== 'error') {
    hideToast();
  }
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function showError(error) {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
