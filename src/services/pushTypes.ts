/** `unavailable` in a browser, and in a build without Firebase's files. */
export type PushPermission = 'unavailable' | 'askable' | 'granted' | 'blocked';

export interface Push {
  id: string | undefined;
  title: string | undefined;
  targetRoute: string;
}

type Watch<Event> = (listener: (event: Event) => void) => () => void;

export interface PushService {
  permission: () => Promise<PushPermission>;
  askPermission: () => Promise<PushPermission>;
  token: () => Promise<{ pushToken: string; platform: 'android' | 'ios' }>;
  /** Nothing that is sent to the old token arrives afterwards. */
  forgetToken: () => Promise<void>;
  watchToken: Watch<string>;
  /** While the app is in front, when the system shows nothing. */
  watchArrivals: Watch<Push>;
  /** The tap that started the app too. */
  watchTaps: Watch<Push>;
}

const silent = () => () => undefined;
const unavailable = () => Promise.resolve('unavailable' as const);

export const NO_PUSH: PushService = {
  permission: unavailable,
  askPermission: unavailable,
  token: () => Promise.reject(new Error('This build has no push')),
  forgetToken: () => Promise.resolve(),
  watchToken: silent,
  watchArrivals: silent,
  watchTaps: silent,
};
