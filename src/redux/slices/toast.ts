import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MessageKey } from '../../services/i18n';

const initialState: { serial: number; message?: MessageKey } = { serial: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: ({ serial }, { payload }: PayloadAction<MessageKey>) => ({
      serial: serial + 1,
      message: payload,
    }),
    toastHidden: ({ serial }) => ({ serial }),
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
