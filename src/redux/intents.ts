/** What screens ask for. Sagas carry it out. */
import { createAction } from '@reduxjs/toolkit';
import type { Offer } from '../../contract/schemas';
import type { MessageKey } from '../services/i18n';
import type { PendingOrder } from '../services/storage';

export const codeRequested = createAction<{ email: string; isResend: boolean }>('intent/code');
export const codeEntered = createAction<{ email: string; code: string }>('intent/verify');
export const signOutRequested = createAction('intent/signOut');
export const deletionRequested = createAction('intent/delete');

export const copyRequested = createAction<{ text: string; toast: MessageKey }>('intent/copy');
export const offerTaken = createAction<{ offer: Offer; withCashback: boolean }>('intent/getIt');
export const dealActivated = createAction<{ merchantId: string }>('intent/activate');

export const redemptionRequested = createAction<{
  card: Omit<PendingOrder, 'idempotencyKey'>;
  /** The count that the screen was drawn with. A tap that arrives after the card is out is dropped. */
  cardsIssued: number;
}>('intent/redeem');
export const pendingOrderRetried = createAction('intent/checkAgain');
