/** What Razorpay Checkout is given and gives back, on a phone and in a browser alike. */
import type { PaymentProof, Sheet } from '../../contract/payments';

interface SheetRequest {
  sheet: Sheet;
  name: string;
  description: string;
  email: string | undefined;
}

/**
 * Resolves to nothing when the sheet was closed or the payment failed: its own codes do not tell which.
 * It rejects when the sheet cannot be shown, and on Android it may never settle.
 */
export type OpenSheet = (request: SheetRequest) => Promise<PaymentProof | undefined>;

export const optionsFor = ({ sheet, name, description, email }: SheetRequest) => ({
  key: sheet.keyId,
  order_id: sheet.orderId,
  amount: sheet.amountPaise,
  currency: 'INR',
  name,
  description,
  prefill: { email },
  // A decline comes back to the app, which says what became of the card and the points.
  retry: { enabled: false },
});

export const proofOf = ({
  razorpay_payment_id,
  razorpay_order_id,
  razorpay_signature,
}: PaymentProof) => ({
  razorpay_payment_id,
  razorpay_order_id,
  razorpay_signature,
});
