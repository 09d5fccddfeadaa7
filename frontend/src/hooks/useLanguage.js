import { DEFAULT_LANGUAGE } from '../locales/languages';
import { chooseLanguage, useLanguageStore } from '../stores/languageStore';

export function useLanguage() {
  const language = useLanguageStore((state) => state.chosenLanguage ?? DEFAULT_LANGUAGE);
  return { language, chooseLanguage };
}
