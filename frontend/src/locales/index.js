import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE } from '../utils/languages';
import * as en from './en';
import * as hi from './hi';
import * as kn from './kn';

export const resources = {
  en: { translation: en },
  hi: { translation: hi },
  kn: { translation: kn },
};

export function initializeLocales() {
  registerPlugin(initReactI18next).init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
}
