import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MessageKey } from '../../services/i18n';

interface Toast {
  message: MessageKey;
  values?: Record<string, string>;
}

const initialState: Partial<Toast> & { serial: number } = { serial: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (message: MessageKey, values?: Toast['values']) => ({
        payload: { message, values },
      }),
      reducer: ({ serial }, { payload }: PayloadAction<Toast>) => ({
        ...payload,
        serial: serial + 1,
      }),
    },
    toastHidden: ({ serial }) => ({ serial }),
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
