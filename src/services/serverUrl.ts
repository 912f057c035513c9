/** Babel writes the PERKS_URL setting in here. See appSettings.js. */
declare const __SERVER_URL__: string;

export const serverUrl = () => __SERVER_URL__;

export const liveUrl = () => `${serverUrl().replace(/^http/, 'ws')}/live`;
