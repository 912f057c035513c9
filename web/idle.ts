const LONGEST_WAIT_MS = 50;

/**
 * A react-native-web list draws its further rows only when the page is idle, and a busy Chromium may
 * not say so for as long as the user scrolls. This gives every such wait an end.
 */
export function limitIdleWaits(): void {
  // Safari has none, and the list uses a timer there.
  if (!('requestIdleCallback' in window)) return;
  const whenIdle = window.requestIdleCallback.bind(window);
  window.requestIdleCallback = (work, options) =>
    whenIdle(work, { timeout: LONGEST_WAIT_MS, ...options });
}
