import { MAX_SEARCH_LENGTH } from '../../contract/rules';

const TIMEOUT_MS = 5000;

/** Why a barcode has no name. `busy` is the trial's daily limit. */
export const UNNAMED = ['unknown', 'busy', 'silent'] as const;
export type Unnamed = (typeof UNNAMED)[number];

/** Never rejects. The request carries nothing of the user's but the barcode. */
export async function nameOfBarcode(
  lookUpUrl: string,
): Promise<{ q: string } | { unnamed: Unnamed }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(lookUpUrl, { method: 'GET', signal: controller.signal });
    if (response.status === 429) return { unnamed: 'busy' };
    if (response.status >= 500) return { unnamed: 'silent' };
    const { items = [] } = (await response.json()) as {
      items?: { title?: string; brand?: string }[];
    };
    const [name] = items
      .map(({ title = '', brand = '' }) => title.trim() || brand.trim())
      .filter(Boolean);
    // A long one is cut between words.
    const q =
      name && name.length > MAX_SEARCH_LENGTH
        ? name.slice(0, MAX_SEARCH_LENGTH).replace(/\s*\S*$/, '')
        : name;
    return q ? { q } : { unnamed: 'unknown' };
  } catch {
    return { unnamed: 'silent' };
  } finally {
    clearTimeout(timer);
  }
}
