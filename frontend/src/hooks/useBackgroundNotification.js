import { useEffect } from 'react';
import { AppState } from 'react-native';

import { dismissNotification, notifyInBackground } from '../services/notifications';

/**
 * Shows `content` when its text changes while the app is in the background. The notification stays
 * until the app returns, because a cancelled ride leaves the store at once.
 *
 * @param {string} id
 * @param {{title: string, body: string} | null} [content]
 */
export function useBackgroundNotification(id, content) {
  const { title, body } = content ?? {};

  useEffect(() => {
    if (title) {
      notifyInBackground({ id, title, body });
    }
  }, [id, title, body]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dismissNotification(id);
      }
    });
    return () => subscription.remove();
  }, [id]);
}
