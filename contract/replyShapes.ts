/**
 * A digest of the shapes of all that the app reads. The device's offline cache is filed under it, so
 * no version of the app draws what another one saved. Its test gives the value after a change.
 */
export const REPLY_SHAPES = '380e8b6d';
