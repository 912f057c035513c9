import { Linking } from 'react-native';

/** Resolves to whether a browser took the link. */
export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const LINK_PREFIXES = ['perks://'];
export const LINK_BASE_PATH: string | undefined = undefined;

// The signed-in screens mount only after sign-in, so the link that led here is kept for them.
let latestLink: Promise<string | null | undefined> | undefined;

export function rememberIncomingLinks(): () => void {
  latestLink = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    latestLink = Promise.resolve(url);
  });
  return () => subscription.remove();
}

export const incomingLink = () => latestLink;

export function forgetIncomingLink(): void {
  latestLink = undefined;
}
