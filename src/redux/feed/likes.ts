import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../auth/slice';

/** By post: what the user wants, which is shown in place of what was read until the two are sure to agree. */
const initialState: Partial<Record<string, boolean>> = {};

export const likesSlice = createSlice({
  name: 'likes',
  initialState,
  reducers: {
    likeShown(state, { payload }: PayloadAction<{ id: string; liked?: boolean }>) {
      state[payload.id] = payload.liked;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { likeShown } = likesSlice.actions;

export const likeRequested = createAction<{ id: string; liked: boolean }>('likes/requested');
