/** The offline cache: one entry on the device for each query, the latest ones that fit. */
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { put } from 'typed-redux-saga';
import { REPLY_SHAPES } from '../../../contract/replyShapes';
import { savedAnswers } from '../../services/storage';
import { answersRestored, api } from '../api';
import { onEvery, onThrottled, selectState, wait } from '../effects';
import { isAnswer, recordLearned } from './cache';
import { SECRET_ROUTES, UNSAVED_ROUTES } from './define';
import { isSearch, latestFirst, listIn, type Entries, type Entry } from './entries';

/** Raise the number when the shape of an entry or of a `List` changes. */
const FORMAT = `1.${REPLY_SHAPES}.`;
const SAVE_EVERY_MS = 250;
/** At three bytes each, still under the 2 MB that Android can read back as one value. */
const MAX_ENTRY_CHARS = 500_000;
/** A browser gives a tab about 2.5 million. */
const MAX_TOTAL_CHARS = 2_000_000;

/** Drops every cached answer, as when one may be what a screen cannot draw, or is no longer the user's to see. */
export const cacheDistrusted = createAction('reads/distrusted');

function textOf(entry: Entry): string {
  const { endpointName = '', originalArgs, fulfilledTimeStamp } = entry;
  const write = (data: unknown) =>
    JSON.stringify({ endpointName, originalArgs, fulfilledTimeStamp, data });
  const list = listIn(entry);
  if (!list) return write(entry.data);

  // A cut list goes on from its top, past the items that it has.
  const cut = (count: number) =>
    write({ ...list, items: list.items.slice(0, count), nextCursor: '', edition: undefined });
  if (SECRET_ROUTES.has(endpointName)) return cut(0);
  let text = write(list);
  for (let count = list.items.length; text.length > MAX_ENTRY_CHARS && count > 0;) {
    count = Math.floor(count * 0.75);
    text = cut(count);
  }
  return text;
}

async function loadEntry(name: string): Promise<[string, unknown][]> {
  try {
    if (name.startsWith(FORMAT)) {
      const entry = JSON.parse((await savedAnswers.load(name)) ?? '') as Entry;
      return [[name.slice(FORMAT.length), { ...entry, status: 'fulfilled' }]];
    }
  } catch {
    // It is dropped, like one of another format.
  }
  void savedAnswers.remove(name);
  return [];
}

export function* restoreAnswers() {
  const names = (yield* wait(savedAnswers.names())) ?? [];
  const entries = yield* wait(Promise.all(names.map(loadEntry)));
  yield* put(answersRestored(Object.fromEntries(entries.flat())));
}

export function* keepAnswers() {
  const entriesNow = function* () {
    return (yield* selectState()).api.queries as Entries;
  };
  /** What the device holds. A length is worked out when it is first needed. */
  let saved = new Map<string, Entry & { chars?: number }>(Object.entries(yield* entriesNow()));

  yield* onThrottled(SAVE_EVERY_MS)(
    isAnyOf(isAnswer, recordLearned, api.util.resetApiState),
    function* () {
      const kept: typeof saved = new Map();
      const changed = new Map<string, string>();
      let room = MAX_TOTAL_CHARS;
      for (const [key, entry] of latestFirst(yield* entriesNow())) {
        if (
          entry.data === undefined ||
          isSearch(entry) ||
          UNSAVED_ROUTES.has(entry.endpointName ?? '')
        )
          continue;
        const before = saved.get(key);
        const isSame =
          before?.data === entry.data && before.fulfilledTimeStamp === entry.fulfilledTimeStamp;
        const text = isSame ? undefined : textOf(entry);
        const chars = text?.length ?? before?.chars ?? textOf(entry).length;
        if (chars > Math.min(room, MAX_ENTRY_CHARS)) continue;
        room -= chars;
        kept.set(key, { ...entry, chars });
        if (text) changed.set(key, text);
      }
      for (const key of saved.keys()) if (!kept.has(key)) void savedAnswers.remove(FORMAT + key);
      for (const [key, text] of changed) {
        // On a full device, no copy is better than one that is known to be wrong.
        void savedAnswers
          .save(FORMAT + key, text)
          .then(isSaved => isSaved || savedAnswers.remove(FORMAT + key));
      }
      saved = kept;
    },
  );

  yield* onEvery(cacheDistrusted.match, function* () {
    yield* put(api.util.resetApiState());
  });
}
