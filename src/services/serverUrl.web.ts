/** The browser build is served by its backend. */
export const serverUrl = () => '';
