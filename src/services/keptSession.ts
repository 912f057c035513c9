/**
 * "Stay signed in", in a browser. Each tab still has its own storage, so no card or list outlives it.
 * Only the session is kept, for new tabs to start from.
 */
import { load, remove, save, type KeptSession, type StoredTokens } from './storage';

/** A revoke token names its session, and never changes. */
async function keptAs({ revokeToken }: StoredTokens): Promise<KeptSession | undefined> {
  const kept = await load('keptSession');
  return kept && kept.tokens.revokeToken === revokeToken ? kept : undefined;
}

export const keptSession = {
  /** Tabs share the session, so another may have refreshed it since. */
  tokensOf: async (tokens: StoredTokens) => (await keptAs(tokens))?.tokens,

  async update(tokens: StoredTokens): Promise<void> {
    const kept = await keptAs(tokens);
    if (kept) await save('keptSession', { ...kept, tokens });
  },

  async drop(tokens: StoredTokens): Promise<void> {
    if (await keptAs(tokens)) await remove('keptSession');
  },
};
