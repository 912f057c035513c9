export function openLink(url: string): Promise<boolean> {
  // Once the tap is too long ago a new tab would be blocked, so this one goes instead.
  if (navigator.userActivation.isActive) window.open(url, '_blank', 'noopener,noreferrer');
  else window.location.assign(url);
  return Promise.resolve(true);
}

export const LINK_PREFIXES: string[] = [];
export const LINK_BASE_PATH = 'app';

// The address bar keeps the link through sign-in.
export const rememberIncomingLinks = () => () => undefined;
export const incomingLink = () => undefined;

export function forgetIncomingLink(): void {
  window.history.replaceState(null, '', `/${LINK_BASE_PATH}/`);
}
