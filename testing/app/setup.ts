import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { device } from './device';

// Hermes lacks these, and Node having them would hide it.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock('react-native-keychain', () => jest.requireActual('./device').keychain);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./device').asyncStorage,
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfo);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString(text) {
    const { device } = jest.requireActual('./device');
    if (device.isClipboardBroken) throw new Error('The clipboard is not available');
    device.clipboard = text;
  },
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => jest.requireActual('./device').device.scheme,
}));
jest.mock('react-native-localize', () => ({
  getLocales: () =>
    jest.requireActual('./device').device.languages.map(languageTag => ({ languageTag })),
}));
jest.mock('react-native-image-picker', () => jest.requireActual('./device').imagePicker);
jest.mock('@react-native-community/geolocation', () => jest.requireActual('./device').geolocation);
jest.mock('react-native-vision-camera', () => jest.requireActual('./device').visionCamera);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => jest.requireActual('./device').barcodeScanner,
);
jest.mock('react-native-nitro-image', () => ({ loadImage: source => source }));
jest.mock('react-native-razorpay', () => jest.requireActual('./device').razorpay);
jest.mock('react-native-permissions', () => jest.requireActual('./device').permissions);
jest.mock('@react-native-firebase/messaging', () => jest.requireActual('./device').messaging);
jest.mock('@react-native-firebase/app', () => ({
  getApps: () => (jest.requireActual('./device').device.hasFirebase ? [{}] : []),
}));
// It is slow to load, and only the test of crash reports starts it.
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Linking.openURL = async url => void device.opened.push(url);
Linking.openSettings = async () => void device.opened.push('settings');
Linking.getInitialURL = async () => device.launchUrl;
Linking.addEventListener = (_, listener) => ({ remove: device.listen('url', listener) });
AppState.addEventListener = (_, listener) => ({ remove: device.listen('appState', listener) });
AccessibilityInfo.announceForAccessibility = message => device.announced.push(message);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => {
  device.reset();
  // Real replies arrive when they will, so React must not expect each update to be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
