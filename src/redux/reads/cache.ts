/** RTK Query's reducer, with two rules added: copies of a record agree, and the cache has a size. */
import {
  createAction,
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { isRefusal, type Failure } from '../../services/failure';
import { api } from '../api';
import { isSearch, latestFirst, listIn, type Entries, type Entry } from './entries';
import { keyOf } from './pages';

export const MAX_ENTRIES = 200;
const MAX_SEARCHES = 20;

type Cache = ReturnType<typeof api.reducer>;
type Fields = Record<string, unknown>;

const mapValues = <Value>(
  fields: Record<string, Value>,
  map: (value: Value, key: string) => Value,
) => Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, map(value, key)]));

/** Gives each copy of the record, however deep it lies, the record's values of the fields it has. */
function withRecord(value: unknown, record: Fields): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const fields = value as Fields;
  if (fields.id === record.id) {
    const updated = mapValues(fields, (old, name) => (name in record ? record[name] : old));
    return copyWithStructuralSharing(value, updated);
  }
  let copy: Fields | undefined;
  for (const name of Object.keys(fields)) {
    const updated = withRecord(fields[name], record);
    if (updated === fields[name]) continue;
    copy ??= Object.assign(Array.isArray(value) ? [] : {}, fields);
    copy[name] = updated;
  }
  return copy ?? value;
}

function without(entry: Entry, id: string): Entry {
  const list = listIn(entry);
  if (!list?.items.some(item => keyOf(item) === id)) return entry;
  return { ...entry, data: { ...list, items: list.items.filter(item => keyOf(item) !== id) } };
}

/** Searches have a bound of their own, so that they never push out what is needed offline. */
function bounded(entries: Entries): Entries {
  const all = latestFirst(entries);
  return Object.fromEntries([
    ...all.filter(([, entry]) => isSearch(entry)).slice(0, MAX_SEARCHES),
    ...all.filter(([, entry]) => !isSearch(entry)).slice(0, MAX_ENTRIES),
  ]);
}

const withFields = (entries: Entries, record: Fields) =>
  mapValues(entries, entry => {
    const data = withRecord(entry.data, record);
    return data === entry.data ? entry : { ...entry, data };
  });

/** A write's answer, for the record's copies, where asking for every list again would be too much. */
export const recordLearned = createAction<Fields & { id: string }>('reads/recordLearned');

function afterAnswer(entries: Entries, action: UnknownAction): Entries {
  const { queryCacheKey, originalArgs } = (
    action.meta as { arg: Entry & { queryCacheKey: string } }
  ).arg;
  const id = originalArgs?.params?.id;
  const answer = action.payload as Fields;
  if (id !== undefined && answer.id === id) {
    return withFields(entries, answer);
  }
  if (id !== undefined && isRefusal(answer as unknown as Failure, 'not_found')) {
    return mapValues(entries, (entry, key) =>
      key === queryCacheKey
        ? { ...entry, data: undefined, fulfilledTimeStamp: undefined }
        : without(entry, id),
    );
  }
  return entries;
}

export const isAnswer = (action: UnknownAction): action is UnknownAction =>
  isFulfilled(action) || isRejectedWithValue(action);

export function cacheReducer(state: Cache | undefined, action: UnknownAction): Cache {
  const cache = api.reducer(state, action);
  if (recordLearned.match(action))
    return {
      ...cache,
      queries: withFields(cache.queries as Entries, action.payload) as Cache['queries'],
    };
  if (!isAnswer(action)) return cache;
  return {
    ...cache,
    queries: bounded(afterAnswer(cache.queries as Entries, action)) as Cache['queries'],
  };
}
