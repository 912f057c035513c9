import { Linking } from 'react-native';

/** Rejects when no browser takes the link. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const LINK_PREFIXES = ['perks://'];
export const LINK_BASE_PATH: string | undefined = undefined;

export type IncomingLink = Promise<string | null | undefined> | undefined;

// The signed-in screens mount only after sign-in, so the link that led here is kept for them.
let latestLink: IncomingLink;

export function rememberIncomingLinks(): () => void {
  latestLink = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    latestLink = Promise.resolve(url);
  });
  return () => subscription.remove();
}

export const incomingLink = () => latestLink;

/** The next session starts at Home, unless it is given this back. */
export function takeIncomingLink(): IncomingLink {
  const link = latestLink;
  latestLink = undefined;
  return link;
}

/** A link that has arrived since goes first. */
export function restoreIncomingLink(link: IncomingLink): void {
  latestLink ??= link;
}
