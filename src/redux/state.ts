import { combineSlices } from '@reduxjs/toolkit';
import { sessionSlice } from './auth/slice';
import { chatSlice } from './chat/slice';
import { draftsSlice } from './drafts/slice';
import { likesSlice } from './feed/likes';
import { walletSlice } from './giftcards/slice';
import { locationSlice } from './location/slice';
import { notificationsSlice } from './notifications/slice';
import { cacheReducer } from './reads/cache';
import { syncSlice } from './sync/slice';
import { toastSlice } from './toast/slice';

export const reducer = combineSlices(
  { api: cacheReducer },
  sessionSlice,
  notificationsSlice,
  draftsSlice,
  likesSlice,
  chatSlice,
  locationSlice,
  syncSlice,
  toastSlice,
  walletSlice,
);

export type State = ReturnType<typeof reducer>;
