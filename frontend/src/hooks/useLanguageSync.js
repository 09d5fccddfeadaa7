import { useEffect } from 'react';

import { updateUser } from '../services/account';
import { chooseLanguage, useLanguageStore } from '../stores/languageStore';
import { applyUser, useSessionStore } from '../stores/sessionStore';
import { DEFAULT_LANGUAGE } from '../utils/languages';
import { useIsOffline } from './useIsOffline';

/**
 * Keeps the account's language, which SMS follow, equal to the app's. A choice on this phone takes
 * precedence; without one, the app adopts the account's language.
 */
export function useLanguageSync() {
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  const accountLanguage = useSessionStore((state) => state.user?.language);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!accountLanguage || accountLanguage === (chosenLanguage ?? DEFAULT_LANGUAGE)) {
      return;
    }
    if (!chosenLanguage) {
      chooseLanguage(accountLanguage);
    } else if (!isOffline) {
      // After a failure, the next reconnection or launch repeats the request.
      updateUser({ language: chosenLanguage }).then(applyUser, () => {});
    }
  }, [accountLanguage, chosenLanguage, isOffline]);
}
