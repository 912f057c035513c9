import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useStore } from 'react-redux';
import { useAppSelector } from '../hooks';
import type { State } from '../state';
import { draftChanged, uploadRequested } from './slice';

/**
 * What is being written, which outlives its screen and a restart. Each change gives it a new key, so sending the
 * same draft again, at any time, makes nothing twice. `blank` must keep its identity between renders.
 */
export function useDraft<Draft extends object>(name: string, blank: Draft) {
  const store = useStore<State>();
  const draftIn = (state: State) =>
    state.drafts.texts[name] as (Draft & { key: string }) | undefined;
  const draft = useAppSelector(draftIn);
  const key = draft?.key ?? '';
  const drop = () => void store.dispatch(draftChanged({ name }));
  return {
    draft: draft ?? blank,
    change(fields: Partial<Draft>) {
      const changed = { ...blank, ...draftIn(store.getState()), ...fields, key: nanoid(32) };
      store.dispatch(draftChanged({ name, draft: changed }));
    },
    drop,
    /** For `useWrite`. What was typed while it was on its way is kept. */
    sending: { key, onSent: () => draftIn(store.getState())?.key === key && drop() },
  };
}

/** Sends these photos of the device's, and gives their ids once the server has them all. */
export function useUploads(uris: string[]): string[] | undefined {
  const dispatch = useDispatch();
  const ids = useAppSelector(
    state => uris.flatMap(uri => state.drafts.uploaded[uri]?.id ?? []),
    shallowEqual,
  );
  const unsent = useAppSelector(({ drafts }) =>
    uris.find(uri => !drafts.uploaded[uri] && !drafts.sending[uri]),
  );
  useEffect(() => {
    if (unsent) dispatch(uploadRequested(unsent));
  }, [dispatch, unsent]);
  return ids.length === uris.length ? ids : undefined;
}
