/** The only thing that the app's tests fake: the phone. Its network carries real requests. */
const realFetch = globalThis.fetch;

const blank = () => ({
  keychain: new Map(),
  asyncStorage: new Map(),
  isKeychainFull: false,
  isKeychainLocked: false,
  /** Keychain entries that throw when read. */
  unreadable: [],
  /** The key of each write, to either store. */
  written: [],
  isClipboardBroken: false,
  scheme: 'light',
  clipboard: '',
  opened: [],
  announced: [],
  languages: ['en-IN'],
  launchUrl: null,
  hasFirebase: true,
  pushToken: 'first-token',
  /** What the system says of each permission, and what the user would answer. */
  permissions: {},
  answers: {},
  asked: [],
  /** The push whose tap started the app. */
  launchPush: null,
  /** Each payment sheet that was opened: its options, and how to end it. */
  sheets: [],
  isOnline: true,
  /** "METHOD /path" of each request that the app made. */
  requests: [],
  /** Stands between the app and the server: (request, send, init) => response. */
  intercept: undefined,
});

export const device = {
  ...blank(),
  listeners: Object.fromEntries(
    ['network', 'appState', 'url', 'push', 'pushTap', 'pushToken'].map(kind => [kind, new Set()]),
  ),
  reset: () => Object.assign(device, blank()),
  emit: (kind, event) => [...device.listeners[kind]].forEach(listener => listener(event)),
  listen(kind, listener) {
    device.listeners[kind].add(listener);
    return () => device.listeners[kind].delete(listener);
  },
  /** All that is in plain storage, keys and values. */
  plainText: () => [...device.asyncStorage].join(),
  count: request => device.requests.filter(each => each === request).length,
};

export async function deviceFetch(url, init) {
  const request = `${init.method} ${new URL(url).pathname}`;
  device.requests.push(request);
  if (!device.isOnline) throw new TypeError('Network request failed');
  const send = () => realFetch(url, init);
  return device.intercept?.(request, send, { ...init, url }) ?? send();
}

export const keychain = {
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  async getGenericPassword({ service }) {
    if (device.isKeychainLocked || device.unreadable.includes(service)) throw new Error('Locked');
    return device.keychain.has(service) && { password: device.keychain.get(service) };
  },
  setGenericPassword: async (_user, password, { service }) =>
    !device.isKeychainFull &&
    device.written.push(service) &&
    device.keychain.set(service, password),
  resetGenericPassword: async ({ service }) => device.keychain.delete(service),
};

export const asyncStorage = {
  getItem: async key => device.asyncStorage.get(key) ?? null,
  async setItem(key, value) {
    device.written.push(key);
    device.asyncStorage.set(key, value);
  },
  getAllKeys: async () => [...device.asyncStorage.keys()],
  removeItem: async key => void device.asyncStorage.delete(key),
};

export const netInfo = {
  configure: () => undefined,
  refresh: async () => device.emit('network', { isConnected: device.isOnline }),
  addEventListener(listener) {
    listener({ isConnected: device.isOnline });
    return device.listen('network', listener);
  },
};

const check = async name => device.permissions[name] ?? 'denied';
async function request(name) {
  device.asked.push(name);
  return (device.permissions[name] = device.answers[name] ?? 'granted');
}

export const permissions = {
  checkNotifications: async () => ({ status: await check('notifications') }),
  requestNotifications: async () => ({ status: await request('notifications') }),
};

export const messaging = {
  getMessaging() {
    if (!device.hasFirebase) throw new Error("No Firebase App '[DEFAULT]' has been created");
  },
  async getToken() {
    if (!device.pushToken) throw new Error('SERVICE_NOT_AVAILABLE');
    return device.pushToken;
  },
  async deleteToken() {
    if (!device.isOnline) throw new Error('SERVICE_NOT_AVAILABLE');
    device.pushToken += '+';
  },
  getInitialNotification: async () => device.launchPush,
  onMessage: (_, listener) => device.listen('push', listener),
  onNotificationOpenedApp: (_, listener) => device.listen('pushTap', listener),
  onTokenRefresh: (_, listener) => device.listen('pushToken', listener),
};

export const razorpay = {
  open: options => new Promise((succeed, fail) => device.sheets.push({ options, succeed, fail })),
};
