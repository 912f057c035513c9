import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../../contract/rules';
import type { User } from '../../../contract/schemas';

interface SessionState {
  isRestored: boolean;
  locale: Locale;
  user: User | undefined;
  codeSent: { email: string; at: number } | undefined;
}

const initialState: SessionState = {
  isRestored: false,
  locale: 'en',
  user: undefined,
  codeSent: undefined,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    codeSent(state, { payload }: PayloadAction<SessionState['codeSent']>) {
      state.codeSent = payload;
    },
    userKnown(state, { payload }: PayloadAction<User>) {
      state.isRestored = true;
      state.user = payload;
    },
    signedOut: ({ locale }) => ({ ...initialState, locale, isRestored: true }),
    languageChosen(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
    },
    /** The language that the app starts in, which is not a choice to be saved. */
    languageFound(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
    },
  },
});

export const { codeSent, userKnown, signedOut, languageChosen, languageFound } =
  sessionSlice.actions;
