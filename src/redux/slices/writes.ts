import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/failure';
import { signedOut } from './session';

export type WriteName = 'code' | 'resend' | 'verify' | 'deletion' | 'redeem' | `click ${string}`;

export interface WriteState {
  isBusy: boolean;
  failure?: Failure;
}

const initialState: Partial<Record<WriteName, WriteState>> = {};

export const writesSlice = createSlice({
  name: 'writes',
  initialState,
  reducers: {
    writeStarted(state, { payload: name }: PayloadAction<WriteName>) {
      state[name] = { isBusy: true };
    },
    writeEnded(state, { payload }: PayloadAction<{ name: WriteName; failure?: Failure }>) {
      state[payload.name] = { isBusy: false, failure: payload.failure };
    },
    /** The user has moved on, so an earlier failure is no longer shown. */
    writeDismissed(state, { payload: name }: PayloadAction<WriteName>) {
      if (state[name]?.failure) state[name] = undefined;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { writeStarted, writeEnded, writeDismissed } = writesSlice.actions;
