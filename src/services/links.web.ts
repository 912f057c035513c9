export function openLink(url: string): Promise<void> {
  // Once the tap is too long ago a new tab would be blocked, so this one goes instead.
  if (navigator.userActivation.isActive) window.open(url, '_blank', 'noopener,noreferrer');
  else window.location.assign(url);
  return Promise.resolve();
}

export const LINK_PREFIXES: string[] = [];
export const LINK_BASE_PATH = 'app';

export type IncomingLink = string;

// The address bar keeps the link through sign-in.
export const rememberIncomingLinks = () => () => undefined;
export const incomingLink = () => undefined;

export function takeIncomingLink(): IncomingLink {
  const link = window.location.href;
  restoreIncomingLink(`/${LINK_BASE_PATH}/`);
  return link;
}

export function restoreIncomingLink(link: IncomingLink): void {
  window.history.replaceState(null, '', link);
}
