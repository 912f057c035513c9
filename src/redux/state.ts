import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { sessionSlice } from './slices/session';
import { syncSlice } from './slices/sync';
import { toastSlice } from './slices/toast';
import { walletSlice } from './slices/wallet';
import { writesSlice } from './slices/writes';

export const reducer = combineSlices(
  api,
  sessionSlice,
  syncSlice,
  toastSlice,
  walletSlice,
  writesSlice,
);

export type State = ReturnType<typeof reducer>;
