import { serverUrl } from './serverUrl';

/** One that starts with a slash is on our server. */
export const pictureUrl = (url: string) => (url.startsWith('/') ? serverUrl() + url : url);
