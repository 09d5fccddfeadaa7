import { useTranslation } from 'react-i18next';

import { chooseLanguage } from '../stores/languageStore';

export function useLanguage() {
  const { i18n } = useTranslation();
  return { language: i18n.language, chooseLanguage };
}
