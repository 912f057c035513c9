import { startRazorpay } from '../server/demo/standIns/razorpay';

/** The stand-in for Razorpay. Its webhooks wait until a test delivers them. */
export async function razorpayStandIn() {
  const webhooks = [];
  const razorpay = await startRazorpay(webhook => webhooks.push(webhook));
  const { keyId, keySecret, webhookSecret, origin } = razorpay.settings;
  return {
    ...razorpay,
    webhooks,
    env: {
      RAZORPAY_KEY_ID: keyId,
      RAZORPAY_KEY_SECRET: keySecret,
      RAZORPAY_WEBHOOK_SECRET: webhookSecret,
      RAZORPAY_URL: origin,
    },
    refundsOf: paymentId =>
      [...razorpay.refunds.values()]
        .filter(each => each.payment_id === paymentId)
        .map(each => each.amount),
  };
}
