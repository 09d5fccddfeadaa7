import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { kn } from 'date-fns/locale/kn';

export const DEFAULT_LANGUAGE = 'en';

/** Each `name` is in its own language, so that it is recognizable in any active language. */
export const LANGUAGES = {
  // date-fns includes en-US in any case, and the patterns in utils/format.js set the field order.
  en: { name: 'English', dateLocale: enUS },
  hi: { name: 'हिन्दी', dateLocale: hi },
  kn: { name: 'ಕನ್ನಡ', dateLocale: kn },
};
