/** The browser build is served by its backend. */
export const serverUrl = () => '';

export const liveUrl = () => `${location.origin.replace(/^http/, 'ws')}/live`;
