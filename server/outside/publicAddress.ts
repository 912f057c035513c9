/** An address that a curator types must not make this server call its own network. */
import ipaddr from 'ipaddr.js';
import type { LookupFunction } from 'node:net';
import { isLoopback } from '../loopback';

const NOT_PUBLIC = 'the address is not a public one';
const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

function isPublicIp(address: string): boolean {
  const ip = ipaddr.process(address);
  return ip.range() === 'unicast' && (ip instanceof ipaddr.IPv4 || ip.match(GLOBAL_IPV6));
}

/** What can be told without a look-up. A name's own addresses are checked as the connection is made. */
export function addressFault(url: URL, allowLoopback: boolean): string | undefined {
  if (allowLoopback && isLoopback(url) && url.protocol === 'http:') return undefined;
  if (url.protocol !== 'https:') return 'the address is not https';
  const host = url.hostname.replace(/^\[|\]$|\.$/g, '');
  const isPublic = ipaddr.isValid(host)
    ? isPublicIp(host)
    : host.includes('.') && !/\.(localhost|local|internal|home\.arpa)$/.test(host);
  return isPublic ? undefined : NOT_PUBLIC;
}

/** The connection goes to the addresses that were checked, so a name cannot change in between. */
export const publicOnly =
  (resolve: LookupFunction, refusal: (cause: string) => Error): LookupFunction =>
  (host, options, done) =>
    resolve(host, options, (error, found, family) => {
      const all = error
        ? []
        : typeof found === 'string'
          ? [found]
          : found.map(({ address }) => address);
      done(all.every(isPublicIp) ? error : refusal(NOT_PUBLIC), found, family);
    });
