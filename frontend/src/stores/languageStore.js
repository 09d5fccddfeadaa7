import { changeLanguage } from 'i18next';
import { create } from 'zustand';

import { getDevice } from '../services/device';
import { DEFAULT_LANGUAGE } from '../utils/languages';

// In secure storage, because signing out clears AsyncStorage.
const STORAGE_KEY = 'language';

export const useLanguageStore = create(() => ({
  /** @type {'en' | 'hi' | 'kn' | null} null until a language is chosen on this phone. */
  chosenLanguage: null,
}));

export function getChosenLanguage() {
  return useLanguageStore.getState().chosenLanguage ?? undefined;
}

function applyLanguage(chosenLanguage) {
  useLanguageStore.setState({ chosenLanguage });
  return changeLanguage(chosenLanguage ?? DEFAULT_LANGUAGE);
}

/** An entry point calls this at module scope, because a background launch mounts no view. */
export async function restoreLanguage() {
  // After a read error the default language is better than no app.
  const storedLanguage = await getDevice()
    .secureStorage.getItem(STORAGE_KEY)
    .catch(() => null);
  await applyLanguage(storedLanguage);
}

export async function chooseLanguage(language) {
  await applyLanguage(language);
  await getDevice().secureStorage.setItem(STORAGE_KEY, language);
}
