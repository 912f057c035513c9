import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../contract/account';
import type { Credentials } from '../../../contract/auth';
import type { Locale } from '../../../contract/rules';
import type { SentCode } from '../../services/storage';

interface SessionState {
  isRestored: boolean;
  locale: Locale;
  /** The language was chosen here, and the account does not have it yet. */
  isLocaleUnsent: boolean;
  user: User | undefined;
  sentCode: SentCode | undefined;
  /** What the user must be told of a deletion request, until they dismiss it. */
  deletion: { erasesAt: string } | 'cancelled' | undefined;
}

const initialState: SessionState = {
  isRestored: false,
  locale: 'en',
  isLocaleUnsent: false,
  user: undefined,
  sentCode: undefined,
  deletion: undefined,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sentCodeChanged(state, { payload }: PayloadAction<SentCode | undefined>) {
      state.sentCode = payload;
    },
    userKnown(state, { payload }: PayloadAction<User>) {
      state.isRestored = true;
      state.user = payload;
      state.sentCode = undefined;
    },
    signedOut(state) {
      state.isRestored = true;
      state.user = undefined;
    },
    deletionNewsChanged(state, { payload }: PayloadAction<SessionState['deletion']>) {
      state.deletion = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
      state.isLocaleUnsent = true;
    },
    /** The language of the device or of the account, which is no choice to be sent on. */
    languageFound(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
      state.isLocaleUnsent = false;
    },
  },
});

export const {
  sentCodeChanged,
  userKnown,
  signedOut,
  deletionNewsChanged,
  languageChosen,
  languageFound,
} = sessionSlice.actions;

/** The account is to be read again. */
export const accountChanged = createAction('session/accountChanged');
export const signedIn = createAction<Credentials & { staysSignedIn: boolean }>('session/signedIn');
export const sessionEnded = createAction<{ by: 'user' | 'server'; erasesAt?: string }>(
  'session/ended',
);
