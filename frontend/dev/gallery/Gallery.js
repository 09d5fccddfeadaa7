import { changeLanguage } from 'i18next';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../../src/App';
import { colors, spacing } from '../../src/theme';
import { setFontScale } from './fontScale';
import { prepareState } from './prepareState';
import { ACCOUNT_STATES } from './states/account';
import { AFTER_RIDE_STATES } from './states/afterRide';
import { DRIVER_STATES } from './states/driver';
import { EXPORT_STATES } from './states/exports';
import { GUEST_STATES } from './states/guest';
import { OPERATIONS_STATES } from './states/operations';
import { PASSENGER_STATES } from './states/passenger';
import { PAYMENT_STATES } from './states/payments';
import { PLACE_STATES } from './states/places';
import { RIDE_STATES } from './states/ride';
import { SAFETY_STATES } from './states/safety';
import { SCHEDULING_STATES } from './states/scheduling';
import { SHARED_TRIP_STATES } from './states/sharedTrip';
import { SUPPORT_STATES } from './states/support';
import { UPCOMING_STATES } from './states/upcoming';

// Each value is a function, so that its deadlines are relative to the time of display.
const STATES = {
  ...ACCOUNT_STATES,
  ...PASSENGER_STATES,
  ...SCHEDULING_STATES,
  ...UPCOMING_STATES,
  ...RIDE_STATES,
  ...GUEST_STATES,
  ...SUPPORT_STATES,
  ...SAFETY_STATES,
  ...SHARED_TRIP_STATES,
  ...AFTER_RIDE_STATES,
  ...PAYMENT_STATES,
  ...DRIVER_STATES,
  ...OPERATIONS_STATES,
  ...EXPORT_STATES,
  ...PLACE_STATES,
};
const STATE_NAMES = Object.keys(STATES);
const MAX_PHONE_WIDTH = 430;
const MENU_WIDTH = 280;

/** The real app in one state at a time. A phone-sized window shows no menu. */
export function Gallery() {
  const { width } = useWindowDimensions();
  const [stateName, setStateName] = useState(null);

  useEffect(() => {
    async function showState(name, { language = 'en', fontScale = 1 } = {}) {
      const state = STATES[name]();
      flushSync(() => setStateName(null));
      setFontScale(fontScale);
      // Steps find controls by their English names.
      await changeLanguage('en');
      await prepareState(state);
      flushSync(() => setStateName(name));
      for (const runStep of state.steps ?? []) {
        await runStep();
      }
      await changeLanguage(language);
    }
    window.gallery = { stateNames: STATE_NAMES, showState };
  }, []);

  return (
    <View style={styles.page}>
      {width >= MAX_PHONE_WIDTH + MENU_WIDTH && (
        <ScrollView style={styles.menu} contentContainerStyle={styles.menuContent}>
          {STATE_NAMES.map((name) => (
            <button
              key={name}
              disabled={name === stateName}
              onClick={() => window.gallery.showState(name)}
            >
              {name}
            </button>
          ))}
        </ScrollView>
      )}
      <View style={styles.phone}>{stateName && <App />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.border },
  menu: { maxWidth: MENU_WIDTH },
  menuContent: { gap: spacing.xs, padding: spacing.md },
  phone: { flex: 1, maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
