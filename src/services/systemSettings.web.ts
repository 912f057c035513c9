/** A page cannot open its browser's settings. */
export const openSystemSettings = (): Promise<void> => Promise.resolve();
