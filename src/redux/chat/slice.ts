import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message } from '../../../contract/chat';
import type { Unsent } from '../../services/storage';
import { signedOut } from '../auth/slice';

const MAX_ARRIVED = 200;

export interface Outgoing extends Unsent {
  hasFailed: boolean;
}

const initialState = {
  /** How many screens in view want live news. */
  watchers: 0,
  isLive: false,
  /** What came by the socket or as a reply, and when, until a list is read that holds it. */
  arrived: [] as { message: Message; at: number }[],
  /** Oldest first. */
  outbox: [] as Outgoing[],
  /** What is in each thread's box. */
  typed: {} as Partial<Record<string, string>>,
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    watched(state, { payload }: PayloadAction<1 | -1>) {
      state.watchers += payload;
    },
    liveChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
    messageArrived: {
      prepare: (message: Message) => ({ payload: { message, at: Date.now() } }),
      reducer(state, { payload }: PayloadAction<{ message: Message; at: number }>) {
        const others = state.arrived.filter(({ message }) => message.id !== payload.message.id);
        state.arrived = [...others.slice(1 - MAX_ARRIVED), payload];
        state.outbox = state.outbox.filter(({ key }) => key !== payload.message.key);
      },
    },
    typedIn(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      state.typed[payload.threadId] = payload.text;
    },
    /** A new message, or a failed one again. */
    sendRequested(state, { payload }: PayloadAction<Unsent>) {
      state.outbox = [
        ...state.outbox.filter(({ key }) => key !== payload.key),
        { ...payload, hasFailed: false },
      ];
    },
    sendFailed(state, { payload }: PayloadAction<string>) {
      for (const each of state.outbox) if (each.key === payload) each.hasFailed = true;
    },
    unsentDropped(state, { payload }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(({ key }) => key !== payload);
    },
    outboxRestored(state, { payload }: PayloadAction<Unsent[]>) {
      state.outbox.unshift(...payload.map(each => ({ ...each, hasFailed: true })));
    },
  },
  // Screens count themselves out as they close.
  extraReducers: builder =>
    builder.addCase(signedOut, ({ watchers }) => ({ ...initialState, watchers })),
});

export const {
  watched,
  liveChanged,
  messageArrived,
  typedIn,
  sendRequested,
  sendFailed,
  unsentDropped,
  outboxRestored,
} = chatSlice.actions;

export const threadSeen = createAction<{ id: string; upTo: number }>('chat/threadSeen');
