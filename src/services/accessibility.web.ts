/** react-native-web sizes text in pixels, which ignore the browser's font size setting. */
export const OWN_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => OWN_TEXT_SCALE;

export const useReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

/** A browser names a control by the words in it, and skips its decoration. */
export const READS_ROWS_ITSELF: boolean = true;

export const tabRoles = () => ({ bar: { role: 'tablist' }, tab: 'tab' }) as const;

const ANNOUNCEMENT_MS = 4000;

export function announce(message: string): void {
  // A new node each time, so that a repeated message is spoken again. It goes before it is stale.
  const node = document.createTextNode(message);
  document.getElementById('announcer')?.replaceChildren(node);
  setTimeout(() => node.remove(), ANNOUNCEMENT_MS);
}
