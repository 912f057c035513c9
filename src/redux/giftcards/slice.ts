import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GiftCardOrder } from '../../../contract/giftcards';
import type { PendingOrder } from '../../services/storage';
import { signedOut } from '../auth/slice';

export type Checkout =
  /** The device has not said yet whether an order is open, or would not say. */
  | { phase: 'loading' | 'unreadable'; order?: undefined }
  | { phase: 'idle' | 'unsaved'; order?: undefined }
  /** Its first request is out, a later one is, or none is. */
  | { phase: 'placing' | 'checking' | 'waiting'; order: PendingOrder }
  | { phase: 'refused'; order: PendingOrder };

/** Whether it is certain that no order is open. */
export const canOrder = ({ phase }: Checkout) => ['idle', 'unsaved', 'refused'].includes(phase);

interface WalletState {
  /** Undefined until the device or the server has said. */
  cards: GiftCardOrder[] | undefined;
  checkout: Checkout;
  /** The last card that was issued since launch. */
  issued: GiftCardOrder | undefined;
}

const initialState: WalletState = {
  cards: undefined,
  checkout: { phase: 'loading' },
  issued: undefined,
};

/** Cards are only ever added, so a list that was asked for before a redemption cannot drop its card. */
function withCards(known: GiftCardOrder[] = [], arrived: GiftCardOrder[] = []): GiftCardOrder[] {
  const byId = new Map([...known, ...arrived].map(card => [card.id, card]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    cardsRestored(state, { payload }: PayloadAction<GiftCardOrder[]>) {
      state.cards = withCards(payload, state.cards);
    },
    cardsListed(state, { payload }: PayloadAction<GiftCardOrder[]>) {
      state.cards = withCards(state.cards, payload);
    },
    checkoutMoved(state, { payload }: PayloadAction<Checkout>) {
      state.checkout = payload;
    },
    cardIssued: ({ cards }, { payload }: PayloadAction<GiftCardOrder>) => ({
      cards: withCards(cards, [payload]),
      checkout: { phase: 'idle' },
      issued: payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { cardsRestored, cardsListed, checkoutMoved, cardIssued } = walletSlice.actions;

export const redemptionRequested = createAction<{
  card: Omit<PendingOrder, 'idempotencyKey' | 'refusal'>;
  /** The last card that the screen knew of. A tap that arrives after another is out is dropped. */
  after: string | undefined;
}>('wallet/redemptionRequested');
export const orderChecked = createAction('wallet/orderChecked');
export const refusalDismissed = createAction('wallet/refusalDismissed');
