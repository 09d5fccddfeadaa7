import { changeLanguage } from 'i18next';
import { create } from 'zustand';
import { getDevice } from '../services/device';
import { DEFAULT_LANGUAGE } from '../utils/languages';

// In secure storage, because signing out clears AsyncStorage.
const STORAGE_KEY = 'language';
const PENDING_STORAGE_KEY = 'pendingLanguage';

export const useLanguageStore = create(() => ({
  /** @type {'en' | 'hi' | 'kn' | null} null until a language is chosen on this phone. */
  chosenLanguage: null,
  /** @type {'en' | 'hi' | 'kn' | null} A choice that the account has not received yet. */
  pendingLanguage: null,
}));

export function getChosenLanguage() {
  return useLanguageStore.getState().chosenLanguage ?? undefined;
}

function applyLanguage(chosenLanguage) {
  useLanguageStore.setState({ chosenLanguage });
  return changeLanguage(chosenLanguage ?? DEFAULT_LANGUAGE);
}

// A read error falls back to the default language.
function loadLanguage(storageKey) {
  return getDevice()
    .secureStorage.getItem(storageKey)
    .catch(() => null);
}

/** An entry point calls this at module scope, because a background launch mounts no view. */
export async function restoreLanguage() {
  const [chosenLanguage, pendingLanguage] = await Promise.all([
    loadLanguage(STORAGE_KEY),
    loadLanguage(PENDING_STORAGE_KEY),
  ]);
  useLanguageStore.setState({ pendingLanguage });
  await applyLanguage(chosenLanguage);
}

async function saveLanguage(language) {
  await applyLanguage(language);
  await getDevice().secureStorage.setItem(STORAGE_KEY, language);
}

/** Applies the user's choice, and queues it for the account. */
export async function chooseLanguage(language) {
  useLanguageStore.setState({ pendingLanguage: language });
  await getDevice().secureStorage.setItem(PENDING_STORAGE_KEY, language);
  await saveLanguage(language);
}

/** Applies `accountLanguage` unless a choice is pending. */
export async function adoptAccountLanguage(accountLanguage) {
  const { chosenLanguage, pendingLanguage } = useLanguageStore.getState();
  if (!pendingLanguage && accountLanguage !== (chosenLanguage ?? DEFAULT_LANGUAGE)) {
    await saveLanguage(accountLanguage);
  }
}

export async function clearPendingLanguage() {
  useLanguageStore.setState({ pendingLanguage: null });
  await getDevice().secureStorage.removeItem(PENDING_STORAGE_KEY);
}
