import { isLoopback } from '../../loopback';
import { quote } from '../../records/change';
import { BadCell, IgnoredCell } from '../refusal';
import { text } from './text';

export interface LinkSettings {
  allowLoopbackLinks: boolean;
}

export const linkText = text(2000);

export function parseLink(address: string, shown: string, settings: LinkSettings): URL {
  const url = /^https?:\/\//i.test(address) ? URL.parse(address) : null;
  if (!url || !(url.protocol === 'https:' || (settings.allowLoopbackLinks && isLoopback(url)))) {
    throw new BadCell(`${quote(shown)} is not a link that starts with https://`);
  }
  if (url.username || url.password)
    throw new BadCell('a link may not hold a user name or password');
  return url;
}

/** Android matches a link's scheme only in lower case, and no phone opens one with a space. */
export const openable = (address: string) =>
  address.replace(/^https/i, 'https').replaceAll(' ', '%20');

export function link(cell: string, settings: LinkSettings): string {
  const address = linkText(cell);
  parseLink(address, cell, settings);
  return openable(address);
}

/** Phones refuse an http picture, and a row is worth having without one. */
export function picture(cell: string, settings: LinkSettings): string {
  try {
    return link(cell, settings);
  } catch (error) {
    throw error instanceof BadCell && /^http:\/\//i.test(cell)
      ? new IgnoredCell(error.message)
      : error;
  }
}
