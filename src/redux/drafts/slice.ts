import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import type { Drafts } from '../../services/storage';
import { signedOut } from '../auth/slice';

const MAX_DRAFTS = 20;

/** Of a photo that the server does not have yet. `lost` means that its file is no longer on the device. */
export type Sending = { share: number } | { failure: Failure | 'lost' };

interface DraftsState extends Drafts {
  sending: Partial<Record<string, Sending>>;
}

const initialState: DraftsState = { texts: {}, uploaded: {}, sending: {} };

const without = <Value>(all: Record<string, Value>, key: string) =>
  Object.fromEntries(Object.entries(all).filter(([each]) => each !== key));

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored(state, { payload }: PayloadAction<Drafts>) {
      state.texts = { ...payload.texts, ...state.texts };
      state.uploaded = { ...payload.uploaded, ...state.uploaded };
    },
    /** With no draft, it is dropped. */
    draftChanged(
      state,
      { payload: { name, draft } }: PayloadAction<{ name: string; draft?: object }>,
    ) {
      const others = Object.entries(without(state.texts, name)).slice(1 - MAX_DRAFTS);
      state.texts = Object.fromEntries(draft ? [...others, [name, draft]] : others);
    },
    uploadMoved(
      state,
      { payload: { uri, sending } }: PayloadAction<{ uri: string; sending: Sending }>,
    ) {
      state.uploaded = without(state.uploaded, uri);
      state.sending[uri] = sending;
    },
    uploadEnded(
      state,
      {
        payload: { uri, photo },
      }: PayloadAction<{ uri: string; photo?: Drafts['uploaded'][string] }>,
    ) {
      state.uploaded = photo ? { ...state.uploaded, [uri]: photo } : without(state.uploaded, uri);
      state.sending = without(state.sending, uri);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { draftsRestored, draftChanged, uploadMoved, uploadEnded } = draftsSlice.actions;

export const uploadRequested = createAction<string>('drafts/uploadRequested');
