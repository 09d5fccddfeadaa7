import { t } from 'i18next';
import { ActionSheetIOS, Linking, Platform } from 'react-native';

// Each scheme must be in LSApplicationQueriesSchemes (app.config.js).
const IOS_UPI_APPS = [
  { name: 'Google Pay', payUrl: 'gpay://upi/pay' },
  { name: 'PhonePe', payUrl: 'phonepe://pay' },
  { name: 'Paytm', payUrl: 'paytmmp://pay' },
  { name: 'BHIM', payUrl: 'bhim://pay' },
  { name: 'CRED', payUrl: 'credpay://upi/pay' },
];

async function listInstalledApps() {
  const installedFlags = await Promise.all(
    // canOpenURL rejects for a scheme that Info.plist does not list, as in Expo Go.
    IOS_UPI_APPS.map(({ payUrl }) => Linking.canOpenURL(payUrl).catch(() => false)),
  );
  return IOS_UPI_APPS.filter((_app, index) => installedFlags[index]);
}

/** Resolves to the selected element of `apps`, or to undefined on Cancel. */
function selectApp(apps) {
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title: t('payment.chooseApp'),
        options: [...apps.map(({ name }) => name), t('common.cancel')],
        cancelButtonIndex: apps.length,
      },
      (index) => resolve(apps[index]),
    );
  });
}

/**
 * Opens `checkoutUrl`, a `upi://pay` link, and rejects when no installed app handles it. Android
 * shows its own chooser; iOS gives a shared scheme to an arbitrary app, so each app's own is used.
 */
export async function openPhoneCheckout(checkoutUrl) {
  const apps = Platform.OS === 'ios' ? await listInstalledApps() : [];
  if (apps.length === 0) {
    await Linking.openURL(checkoutUrl);
    return;
  }
  const app = apps.length === 1 ? apps[0] : await selectApp(apps);
  if (app) {
    await Linking.openURL(checkoutUrl.replace('upi://pay', app.payUrl));
  }
}
