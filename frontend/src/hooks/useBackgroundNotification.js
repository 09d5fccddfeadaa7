import { useEffect } from 'react';

import { dismissNotification, notifyInBackground } from '../services/notifications';

/**
 * Shows `content` when its text changes while the app is in the background, and removes it once
 * it is outdated.
 *
 * @param {string} id
 * @param {{title: string, body: string} | null} content
 */
export function useBackgroundNotification(id, content) {
  const { title, body } = content ?? {};

  useEffect(() => {
    if (title) {
      notifyInBackground({ id, title, body });
    } else {
      dismissNotification(id);
    }
  }, [id, title, body]);
}
