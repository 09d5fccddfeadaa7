import { useEffect } from 'react';

import { updateUser } from '../../services/api/account';
import { useIsOffline } from '../../stores/connectionStore';
import {
  adoptAccountLanguage,
  clearPendingLanguage,
  useLanguageStore,
} from '../../stores/languageStore';
import { applyUser, useSessionStore } from '../../stores/sessionStore';

async function savePendingLanguage(language) {
  applyUser(await updateUser({ language }));
  if (useLanguageStore.getState().pendingLanguage === language) {
    await clearPendingLanguage();
  }
}

/**
 * Writes each language choice once to the account, whose language SMS follow. A phone without a
 * language of its own adopts the account's.
 */
export function useLanguageSync() {
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  const pendingLanguage = useLanguageStore((state) => state.pendingLanguage);
  const userId = useSessionStore((state) => state.user?.id);
  const accountLanguage = useSessionStore((state) => state.user?.language);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (accountLanguage && !chosenLanguage) {
      adoptAccountLanguage(accountLanguage);
    }
  }, [accountLanguage, chosenLanguage]);

  useEffect(() => {
    if (userId && pendingLanguage && !isOffline) {
      // After a failure, the next reconnection or launch repeats the request.
      savePendingLanguage(pendingLanguage).catch(() => {});
    }
  }, [userId, pendingLanguage, isOffline]);
}
