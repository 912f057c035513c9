import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The app is online after a return to it or a reconnection, so what was put off can be done. */
export const resumed = createAction('sync/resumed');

export const syncSlice = createSlice({
  name: 'sync',
  initialState: () => ({
    isOnline: true,
    /** Moves each minute, so that cached offers expire and ages count up. */
    now: Date.now(),
    /** A request that started before this is out of date. */
    staleAt: 0,
  }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    ticked(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
    wentStale: {
      prepare: () => ({ payload: Date.now() }),
      reducer(state, { payload }: PayloadAction<number>) {
        state.staleAt = payload;
        state.now = payload;
      },
    },
  },
});

export const { connectionChanged, ticked, wentStale } = syncSlice.actions;
