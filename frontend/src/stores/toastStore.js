import { create } from 'zustand';

/** @typedef {{message: string, tone?: 'success' | 'error'}} Toast */

export const useToastStore = create(() => ({ /** @type {Toast | null} */ toast: null }));

/** @param {Toast} toast Replaces the visible toast. */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
