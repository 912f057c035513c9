import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';
import App from '../../App';
import { startUpcItemDb } from '../../server/demo/standIns/upcItemDb';
import { clientOf } from '../client';
import { serve, serveEnv } from '../command';
import { fcmStandIn } from '../fcm';
import { startMailbox } from '../mailbox';
import { razorpayStandIn } from '../razorpay';
import { embeddedStorage, runOnEmbedded } from '../storage';
import { device, deviceFetch, DeviceSocket, DeviceXhr } from './device';

export { device };

/** The operator's view of a real `perks serve`, which runs for the whole test file. */
export const backend = {};

let stopBackend;
beforeAll(async () => {
  const mailbox = await startMailbox();
  const [fcm, razorpay] = [await fcmStandIn(), await razorpayStandIn()];
  const upcItemDb = await startUpcItemDb([
    { ean: '0885909950805', title: 'Apple iPhone 6 16GB', brand: 'Apple' },
  ]);
  const storage = embeddedStorage();
  let server;
  async function start() {
    server = await serve({
      ...serveEnv(storage, mailbox.url),
      ...fcm.env,
      ...razorpay.env,
      UPCITEMDB_URL: upcItemDb.url,
      SUPPORT_EMAIL: 'help@perks.example',
    });
    Object.assign(backend, clientOf(server, mailbox), {
      mailbox,
      fcm,
      razorpay,
      upcItemDb,
      moveClock: server.moveClock,
    });
    Object.assign(globalThis, {
      __SERVER_URL__: server.url,
      fetch: deviceFetch,
      XMLHttpRequest: DeviceXhr,
      WebSocket: DeviceSocket,
    });
  }
  await start();
  /** For data that no route makes. The server stops meanwhile, and comes back at another address. */
  backend.writeDirectly = async statements => {
    await server.stop();
    await runOnEmbedded(storage.dataDir, statements);
    await start();
  };
  stopBackend = () =>
    Promise.all([
      mailbox.stop(),
      fcm.close(),
      razorpay.close(),
      upcItemDb.close(),
      server.stop().then(storage.remove),
    ]);
});
afterAll(() => stopBackend());
afterEach(() => jest.restoreAllMocks());

export const launch = () => render(<App />);

/** Drops all that is in memory, as when the system kills the app, and starts it again. */
export function relaunch() {
  screen.unmount();
  launch();
}

/** Starts the app on a device where this employee is signed in. */
export function launchAs({ user, accessToken, refreshToken, revokeToken }) {
  device.asyncStorage.set('perks.v2.ownsSession', 'true');
  device.keychain.set('perks.v1.user', JSON.stringify(user));
  device.keychain.set(
    'perks.v1.tokens',
    JSON.stringify({ accessToken, refreshToken, revokeToken }),
  );
  launch();
}

export const see = text => screen.findAllByText(text);
export const button = name => screen.findByRole('button', { name });
/** It is found and pressed in one step, since a list may replace its rows in between. */
export const tap = (name, role = 'button') =>
  waitFor(() => void fireEvent.press(screen.getByRole(role, { name, disabled: false })));
export const tabs = () => screen.queryAllByTestId('tab').map(tab => tab.props.accessibilityLabel);
export const openTab = async name =>
  fireEvent.press(
    await waitFor(
      () =>
        screen.getAllByTestId('tab')[tabs().indexOf(name)] ?? screen.getByText(`The tab ${name}`),
    ),
  );
export async function openSettings(tab = 'More', row = 'Settings') {
  await openTab(tab);
  await tap(row);
}
export const gone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());
export const saved = text => waitFor(() => expect(device.plainText()).toContain(text));

/** Two taps, the second on whatever `second` names by then, as fast as a thumb makes them. */
export async function doubleTap(first, second = first) {
  await tap(first);
  await pause(200);
  fireEvent.press(screen.getByRole('button', { name: second }));
  await pause(300);
}

/** The list of the screen in front. */
export const list = () =>
  screen.UNSAFE_getAllByType(FlatList).find(each => !isHiddenFromAccessibility(each));

/** Scrolls until the list holds `count` rows, or to its end. */
export async function scrollTo(count = Infinity) {
  await waitFor(() => expect(list().props.data.length).toBeGreaterThan(0));
  for (let rows; (rows = list().props.data.length) < count && list().props.ListFooterComponent;) {
    fireEvent(list(), 'endReached');
    await waitFor(() =>
      expect(list().props.data.length > rows || !list().props.ListFooterComponent).toBe(true),
    );
  }
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn(email) {
  await type('Work email', email);
  await tap('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', backend.mailbox.codeFor(email));
}

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  act(() => device.emit('network', { isConnected: isOnline }));
}

export const returnToApp = () => void act(() => device.emit('appState', 'active'));
export const pause = ms => act(() => new Promise(resolve => setTimeout(resolve, ms)));

export function moveClock(ms) {
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + ms);
}

export const failWith = (status, error) => Response.json({ error, message: '' }, { status });

/** Lets matching requests reach the server, and loses their replies. */
export function loseReplies(pattern) {
  device.intercept = async (request, send) => {
    const response = await send();
    if (pattern.test(request)) throw new TypeError('Network request failed');
    return response;
  };
}

/** Lets matching requests reach the server, and holds their replies until `release` is called. */
export function holdReplies(pattern) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const hold = { held: 0, release };
  device.intercept = async (request, send) => {
    const response = await send();
    if (!pattern.test(request)) return response;
    hold.held++;
    await released;
    return response;
  };
  return hold;
}
