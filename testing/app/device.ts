/** The only thing that the app's tests fake: the phone. Its network carries real requests. */
import { useEffect } from 'react';
import WebSocket from 'ws';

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
  /** The device's pictures by their address, and what the camera and the gallery would give. */
  files: new Map(),
  picks: { camera: [], gallery: [] },
  /** Where it is. With `timeout` a fix fails, and with none it never comes. */
  fix: undefined,
  /** The scanner's options while the camera is on, and the barcode that each picture shows. */
  camera: undefined,
  barcodes: {},
  isOnline: true,
  /** Each socket that the app opened, and whether a proxy refuses them. */
  sockets: [],
  blocksSockets: false,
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
  if (url.startsWith('file:'))
    return new Response(device.files.get(url), { headers: { 'content-type': 'image/jpeg' } });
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
  PERMISSIONS: { IOS: { CAMERA: 'camera', LOCATION_WHEN_IN_USE: 'location' } },
  request,
  checkMultiple: async ([name]) => ({ [name]: await check(name) }),
  requestMultiple: async ([name]) => ({ [name]: await request(name) }),
  checkNotifications: async () => ({ status: await check('notifications') }),
  requestNotifications: async () => ({ status: await request('notifications') }),
};

export const geolocation = {
  setRNConfiguration: () => undefined,
  getCurrentPosition(found, failed) {
    const { fix } = device;
    if (fix === 'timeout') failed({ code: 3 });
    else if (fix) found({ coords: { latitude: fix.lat, longitude: fix.lng } });
  },
};

export const visionCamera = {
  useCameraDevice: position => ({ position }),
  Camera({ outputs: [output] }) {
    useEffect(() => {
      device.camera = output;
      return () => (device.camera = undefined);
    });
    return null;
  },
};

export const barcodeScanner = {
  useBarcodeScannerOutput: options => options,
  createBarcodeScanner: () => ({
    scanCodesInImageAsync: async ({ filePath }) => [{ rawValue: device.barcodes[filePath] }],
  }),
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

const pick = source => async () =>
  device.picks[source].length > 0
    ? { assets: device.picks[source].map(uri => ({ uri })) }
    : { didCancel: true };

export const imagePicker = { launchCamera: pick('camera'), launchImageLibrary: pick('gallery') };

/** It reports half of an upload as sent, and then goes over the device's network. */
export class DeviceXhr {
  upload = {};
  headers = {};
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name] = value);
  abort = () => this.onabort();
  async send(body) {
    this.upload.onprogress({ loaded: 1, total: 2 });
    const response = await deviceFetch(this.url, {
      method: this.method,
      headers: this.headers,
      body,
    }).catch(() => undefined);
    if (!response) return this.onerror();
    Object.assign(this, { status: response.status, responseText: await response.text() });
    this.onload();
  }
}

export class DeviceSocket extends WebSocket {
  constructor(url) {
    super(device.blocksSockets ? `${url}/blocked` : url);
    device.sockets.push(this);
  }
}
