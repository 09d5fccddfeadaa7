import { chooseLanguage, useLanguageStore } from '../stores/languageStore';
import { DEFAULT_LANGUAGE } from '../utils/languages';

export function useLanguage() {
  const language = useLanguageStore((state) => state.chosenLanguage ?? DEFAULT_LANGUAGE);
  return { language, chooseLanguage };
}
