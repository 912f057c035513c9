import { isFulfilled } from '@reduxjs/toolkit';
import { throttle, takeEvery } from 'typed-redux-saga';
import { save } from '../../services/storage';
import { api } from '../api';
import type { State } from '../state';
import { selectState } from './effects';

const SAVE_EVERY_MS = 250;
/** Well under the 2 MB that Android can read back as one value. */
const MAX_SAVED_CHARS = 600_000;
const MAX_SAVED_PAGES = 10;

interface Entry {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  fulfilledTimeStamp?: number;
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages
    ? { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams?.slice(0, MAX_SAVED_PAGES) }
    : data;
}

/** The most recent answers that fit. Searches are not kept. */
function queriesToSave({ queries }: State['api']): Record<string, unknown> {
  const newestFirst = Object.entries<Entry | undefined>(queries).sort(
    ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const saved: Record<string, unknown> = {};
  let room = MAX_SAVED_CHARS;
  for (const [key, entry] of newestFirst) {
    const isSearch = Boolean((entry?.originalArgs as { q?: string } | undefined)?.q);
    if (!entry?.data || isSearch) continue;
    const record = {
      ...entry,
      // The cards themselves go to the keychain. Only the age of their list is kept here.
      data: entry.endpointName === 'myCards' ? [] : firstPages(entry.data),
      status: 'fulfilled',
      error: undefined,
    };
    room -= JSON.stringify(record).length;
    if (room < 0) break;
    saved[key] = record;
  }
  return saved;
}

export function* saveCards() {
  const { cards = [] } = (yield* selectState()).wallet;
  void save('cards', cards);
}

export function* keepOnDevice() {
  yield* takeEvery(api.endpoints.myCards.matchFulfilled, saveCards);
  yield* throttle(SAVE_EVERY_MS, isFulfilled(), function* () {
    void save('queries', queriesToSave((yield* selectState()).api));
  });
}
