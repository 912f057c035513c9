import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GiftCardOrder } from '../../../contract/payments';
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

/** What this device has done about a pending order, which the server may not know yet. */
export type PaymentStep = 'confirming' | 'cancelling' | 'paid';

interface WalletState {
  /** In every status. Undefined until the device or the server has said. */
  orders: GiftCardOrder[] | undefined;
  checkout: Checkout;
  /** The last card that was redeemed since launch. */
  issued: GiftCardOrder | undefined;
  steps: Partial<Record<string, PaymentStep>>;
}

const initialState: WalletState = {
  orders: undefined,
  checkout: { phase: 'loading' },
  issued: undefined,
  steps: {},
};

/** No order is dropped, and none goes back a revision, so a late reply undoes nothing. */
function withOrders(known: GiftCardOrder[] = [], arrived: GiftCardOrder[] = []): GiftCardOrder[] {
  const byId = new Map(known.map(order => [order.id, order]));
  for (const order of arrived) {
    if (order.revision >= (byId.get(order.id)?.revision ?? 0)) byId.set(order.id, order);
  }
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    ordersRestored(state, { payload }: PayloadAction<GiftCardOrder[]>) {
      state.orders = withOrders(payload, state.orders);
    },
    ordersRead(state, { payload }: PayloadAction<GiftCardOrder[]>) {
      state.orders = withOrders(state.orders, payload);
    },
    checkoutMoved(state, { payload }: PayloadAction<Checkout>) {
      state.checkout = payload;
    },
    redemptionSettled(state, { payload }: PayloadAction<GiftCardOrder>) {
      state.orders = withOrders(state.orders, [payload]);
      state.checkout = { phase: 'idle' };
      state.issued = payload;
    },
    paymentStepped(state, { payload }: PayloadAction<{ id: string; step?: PaymentStep }>) {
      state.steps[payload.id] = payload.step;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { ordersRestored, ordersRead, checkoutMoved, redemptionSettled, paymentStepped } =
  walletSlice.actions;

/** The server may know of an order that the device does not. */
export const ordersWanted = createAction('wallet/ordersWanted');
export const sheetRequested = createAction<{ order: GiftCardOrder; description: string }>(
  'wallet/sheetRequested',
);
export const cancelRequested = createAction<string>('wallet/cancelRequested');

export const redemptionRequested = createAction<{
  card: Omit<PendingOrder, 'idempotencyKey' | 'refusal'>;
  /** The last card that the screen knew of. A tap that arrives after another is out is dropped. */
  after: string | undefined;
}>('wallet/redemptionRequested');
export const orderChecked = createAction('wallet/orderChecked');
export const refusalDismissed = createAction('wallet/refusalDismissed');
