import { ActionSheetIOS, Linking, Platform } from 'react-native';

import { openPhoneCheckout } from '../../src/device/checkout';
import { restoreLanguage } from '../../src/stores/languageStore';
import { installFakeDevice } from '../support/fakeDevice';

const QUERY = 'pa=vahini@bank&pn=Vahini%20Rides&am=125.00&cu=INR&tr=0a1b&mc=4121';
const CHECKOUT_URL = `upi://pay?${QUERY}`;

function installApps(...schemes) {
  Linking.canOpenURL.mockImplementation(async (url) => schemes.includes(url.split(':')[0]));
}

function selectSheetOption(label) {
  ActionSheetIOS.showActionSheetWithOptions.mockImplementation(({ options }, onSelect) =>
    onSelect(options.indexOf(label)),
  );
}

beforeEach(async () => {
  installFakeDevice({});
  await restoreLanguage();
  jest.spyOn(Linking, 'canOpenURL').mockReset();
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReset();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('passes the upi: link unchanged to the system chooser', async () => {
    installApps('gpay', 'phonepe');

    await openPhoneCheckout(CHECKOUT_URL);

    expect(Linking.openURL.mock.calls).toEqual([[`upi://pay?${QUERY}`]]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['Google Pay', `gpay://upi/pay?${QUERY}`],
    ['PhonePe', `phonepe://pay?${QUERY}`],
    ['Paytm', `paytmmp://pay?${QUERY}`],
    ['BHIM', `bhim://pay?${QUERY}`],
    ['CRED', `credpay://upi/pay?${QUERY}`],
  ])('opens %s with %s', async (appName, expectedUrl) => {
    installApps('gpay', 'phonepe', 'paytmmp', 'bhim', 'credpay');
    selectSheetOption(appName);

    await openPhoneCheckout(CHECKOUT_URL);

    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
  });

  it('lists only the installed apps', async () => {
    installApps('phonepe', 'bhim');
    selectSheetOption('BHIM');

    await openPhoneCheckout(CHECKOUT_URL);

    expect(ActionSheetIOS.showActionSheetWithOptions.mock.calls[0][0]).toEqual({
      title: 'Choose a UPI app',
      options: ['PhonePe', 'BHIM', 'Cancel'],
      cancelButtonIndex: 2,
    });
  });

  it('opens the only installed app without a selection', async () => {
    installApps('paytmmp');

    await openPhoneCheckout(CHECKOUT_URL);

    expect(Linking.openURL.mock.calls).toEqual([[`paytmmp://pay?${QUERY}`]]);
  });

  it('opens no app on Cancel', async () => {
    installApps('gpay', 'phonepe');
    selectSheetOption('Cancel');

    await openPhoneCheckout(CHECKOUT_URL);

    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('falls back to the upi: link when the schemes cannot be queried', async () => {
    Linking.canOpenURL.mockRejectedValue(new Error('Add gpay to LSApplicationQueriesSchemes'));

    await openPhoneCheckout(CHECKOUT_URL);

    expect(Linking.openURL.mock.calls).toEqual([[`upi://pay?${QUERY}`]]);
  });

  it('rejects when no UPI app is installed', async () => {
    installApps();
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(openPhoneCheckout(CHECKOUT_URL)).rejects.toThrow('Unable to open URL');
  });
});
