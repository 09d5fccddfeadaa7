import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './en/auth.json';
import booking from './en/booking.json';
import cancellation from './en/cancellation.json';
import chat from './en/chat.json';
import common from './en/common.json';
import destination from './en/destination.json';
import driver from './en/driver.json';
import earnings from './en/earnings.json';
import errors from './en/errors.json';
import history from './en/history.json';
import inbox from './en/inbox.json';
import incidents from './en/incidents.json';
import notifications from './en/notifications.json';
import offline from './en/offline.json';
import onboarding from './en/onboarding.json';
import operations from './en/operations.json';
import payment from './en/payment.json';
import profile from './en/profile.json';
import ride from './en/ride.json';
import safety from './en/safety.json';
import sharing from './en/sharing.json';
import support from './en/support.json';

export function initializeLocales() {
  registerPlugin(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {
      en: {
        translation: {
          auth,
          booking,
          cancellation,
          chat,
          common,
          destination,
          driver,
          earnings,
          errors,
          history,
          inbox,
          notifications,
          incidents,
          offline,
          onboarding,
          operations,
          payment,
          profile,
          ride,
          safety,
          sharing,
          support,
        },
      },
    },
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
}
