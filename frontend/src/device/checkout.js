import { Linking } from 'react-native';

/** Rejects when no installed app handles `checkoutUrl`, a `upi://pay` link. */
export function openPhoneCheckout(checkoutUrl) {
  return Linking.openURL(checkoutUrl);
}
