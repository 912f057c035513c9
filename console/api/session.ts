/** One session for all tabs: it is kept in local storage, whose events tell the others. */
import { useSyncExternalStore } from 'react';
import type { ConsoleCredentials } from '../../contract/auth';

export type Session = Pick<ConsoleCredentials, 'accessToken' | 'user'> & { hasEnded?: true };

const KEY = 'perks.console.session';

export const storedSession = () => parse(localStorage.getItem(KEY));
const parse = (text: string | null) => JSON.parse(text ?? 'null') as Session | null;

export function storeSession(session: Session | null): void {
  if (session) localStorage.setItem(KEY, JSON.stringify(session));
  else localStorage.removeItem(KEY);
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

/** A late answer to an earlier session changes nothing. */
export function amendSession(accessToken: string, change: Partial<Session>): void {
  const session = storedSession();
  if (session?.accessToken === accessToken) storeSession({ ...session, ...change });
}

function subscribe(onChange: () => void) {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export const useSession = () =>
  parse(useSyncExternalStore(subscribe, () => localStorage.getItem(KEY)));
