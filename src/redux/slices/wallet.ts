import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GiftCardOrder } from '../../../contract/schemas';
import type { PendingOrder } from '../../services/storage';
import { api } from '../api';
import { signedOut } from './session';

interface WalletState {
  /** Undefined until the device or the server has said. */
  cards: GiftCardOrder[] | undefined;
  pendingOrder: PendingOrder | undefined;
  /** Counts the cards issued since launch. Checkout is done when it moves. */
  cardsIssued: number;
}

const initialState: WalletState = { cards: undefined, pendingOrder: undefined, cardsIssued: 0 };

/** Cards are only ever added, so a list that was asked for before a redemption cannot drop its card. */
function withCards(known: GiftCardOrder[] = [], arrived: GiftCardOrder[]): GiftCardOrder[] {
  const byId = new Map([...known, ...arrived].map(card => [card.id, card]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    cardsRestored(state, { payload }: PayloadAction<GiftCardOrder[] | undefined>) {
      state.cards = payload;
    },
    pendingOrderChanged(state, { payload }: PayloadAction<PendingOrder | undefined>) {
      state.pendingOrder = payload;
    },
    cardIssued(state, { payload }: PayloadAction<GiftCardOrder>) {
      state.cards = withCards(state.cards, [payload]);
      state.pendingOrder = undefined;
      state.cardsIssued++;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.myCards.matchFulfilled, (state, { payload }) => {
        state.cards = withCards(state.cards, payload);
      }),
});

export const { cardsRestored, pendingOrderChanged, cardIssued } = walletSlice.actions;
