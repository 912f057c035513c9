/** We owe it; Razorpay has it; the bank has it; Razorpay could not make it. These words are stored. */
export const REFUND_STATES = ['due', 'pending', 'processed', 'failed'] as const;
export type RefundState = (typeof REFUND_STATES)[number];
