/* eslint-disable @typescript-eslint/no-deprecated -- The API takes registration tokens, which Firebase still issues. */
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import { NO_PUSH, type Push, type PushPermission, type PushService } from './pushTypes';

const permissionOf = ({ status }: NotificationsResponse): PushPermission =>
  status === 'denied' ? 'askable' : status === 'limited' ? 'granted' : status;

/** A message from Firebase's own console has no route, and just opens the app. */
const ours = (listener: (push: Push) => void) => (message: RemoteMessage | null) => {
  const { id, targetRoute } = message?.data ?? {};
  if (typeof targetRoute !== 'string') return;
  const title = message?.notification?.body;
  listener({ id: typeof id === 'string' ? id : undefined, title, targetRoute });
};

// Firebase's own request says yes on Android without asking.
const FIREBASE: PushService = {
  permission: () => checkNotifications().then(permissionOf),
  askPermission: () => requestNotifications(['alert', 'sound']).then(permissionOf),
  token: async () => ({
    pushToken: await getToken(getMessaging()),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
  forgetToken: () => deleteToken(getMessaging()),
  watchToken: listener => onTokenRefresh(getMessaging(), listener),
  watchArrivals: listener => onMessage(getMessaging(), ours(listener)),
  watchTaps(listener) {
    getInitialNotification(getMessaging()).then(ours(listener), () => undefined);
    return onNotificationOpenedApp(getMessaging(), ours(listener));
  },
};

export const pushService = (): PushService => (getApps().length > 0 ? FIREBASE : NO_PUSH);
