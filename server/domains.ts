import { domainToASCII } from 'node:url';
import { isDomain } from '../contract/auth.rules';

/** A domain in the form that is stored and mailed to, in which other scripts are Punycode. */
export function storedDomain(typed: string): string | undefined {
  // This is a URL's host parser, which would also stop at a slash and decode a percent sign.
  const ascii = /[/?#%\\]/.test(typed) ? '' : domainToASCII(typed);
  return isDomain(ascii) ? ascii : undefined;
}
