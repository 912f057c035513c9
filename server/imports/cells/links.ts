import { fillTemplate } from '../../cashback/trackingLink';
import { isLoopback } from '../../loopback';
import { BadCell, quote } from '../refusal';
import { text } from './text';

interface LinkSettings {
  allowLoopbackLinks: boolean;
}

const linkText = text(2000);

function parseLink(address: string, shown: string, settings: LinkSettings): URL {
  const url = /^https?:\/\//i.test(address) ? URL.parse(address) : null;
  if (!url || !(url.protocol === 'https:' || (settings.allowLoopbackLinks && isLoopback(url)))) {
    throw new BadCell(`${quote(shown)} is not a link that starts with https://`);
  }
  if (url.username || url.password)
    throw new BadCell('a link may not hold a user name or password');
  return url;
}

/** Android matches a link's scheme only in lower case, and no phone opens one with a space. */
const openable = (address: string) => address.replace(/^https/i, 'https').replaceAll(' ', '%20');

export function link(cell: string, settings: LinkSettings): string {
  const address = linkText(cell);
  parseLink(address, cell, settings);
  return openable(address);
}

export function trackingTemplate(cell: string, settings: LinkSettings): string {
  const template = linkText(cell);
  const sample = fillTemplate(template, 'ref', 'https://shop.example/');
  const unknown = /\{\w*\}/.exec(sample)?.[0];
  if (unknown) throw new BadCell(`${quote(unknown)} is neither {clickRef} nor {url}`);
  parseLink(sample, cell, settings);
  return openable(template);
}
