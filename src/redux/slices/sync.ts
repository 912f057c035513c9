import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Money can change at any moment. The catalog changes slowly, and refreshing it resets a list. */
export type Scope = 'money' | 'catalog';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: () => ({
    isOnline: true,
    /** Moves each minute, so that cached offers expire and ages count up. */
    now: Date.now(),
    /** A request that started before this is out of date. */
    staleAt: { money: 0, catalog: 0 },
  }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    ticked(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
    wentStale: {
      prepare: (scope: Scope) => ({ payload: { scope, at: Date.now() } }),
      reducer(state, { payload }: PayloadAction<{ scope: Scope; at: number }>) {
        state.staleAt[payload.scope] = payload.at;
      },
    },
  },
});

export const { connectionChanged, ticked, wentStale } = syncSlice.actions;
