/** Razorpay's Orders, Payments and Refunds APIs. Amounts are paise. */
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { sameSecret } from '../keys';
import { jsonOf, ServiceFailure } from './failure';

export const RAZORPAY_ORIGIN = 'https://api.razorpay.com';
/** Two calls end before the app's 10 s timeout. */
const TIMEOUT_MS = 4000;

export interface RazorpaySettings {
  keyId: string;
  keySecret: string;
  webhookSecret: string;
  origin: string;
  timeoutMs?: number;
}

const order = z.object({ id: z.string(), receipt: z.string().nullish() });

const payment = z.object({
  id: z.string(),
  order_id: z.string().nullish(),
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
  amount_refunded: z.int().default(0),
});
export type Payment = z.infer<typeof payment>;

const refund = z.object({
  id: z.string(),
  payment_id: z.string(),
  amount: z.int(),
  status: z.enum(['pending', 'processed', 'failed']).catch('pending'),
});
export type Refund = z.infer<typeof refund>;

const event = z.object({
  payload: z.object({
    payment: z.object({ entity: payment }).optional(),
    refund: z.object({ entity: refund }).optional(),
  }),
});

const errorReply = z.object({ error: z.object({ code: z.string(), description: z.string() }) });
const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

/** `description` is Razorpay's own sentence, which an operator may read. */
export class RazorpayRefusal extends ServiceFailure {
  constructor(
    status: number,
    readonly description: string,
  ) {
    super('Razorpay', String(status));
  }
}

const hmac = (secret: string, data: string | Buffer) =>
  createHmac('sha256', secret).update(data).digest('hex');

export type Razorpay = ReturnType<typeof createRazorpay>;

export function createRazorpay(settings: RazorpaySettings) {
  const { keyId, keySecret, webhookSecret, origin, timeoutMs = TIMEOUT_MS } = settings;
  const authorization = `Basic ${Buffer.from(`${keyId}:${keySecret}`).toString('base64')}`;
  const isReal = origin === RAZORPAY_ORIGIN;

  async function call<Reply>(
    reply: z.ZodType<Reply>,
    path: string,
    body?: object,
    headers?: object,
  ) {
    const response = await fetch(`${origin}/v1/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization, ...(body && { 'content-type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const json = await jsonOf(response);
    if (response.ok) return reply.parse(json);
    const refusal = errorReply.safeParse(json).data?.error;
    throw refusal
      ? new RazorpayRefusal(response.status, refusal.description)
      : new ServiceFailure('Razorpay', String(response.status));
  }

  return {
    keyId,
    scriptUrl: `${isReal ? 'https://checkout.razorpay.com' : origin}/v1/checkout.js`,
    /** What a page must be allowed to load, for Checkout to open in it. */
    sheetOrigin: isReal ? 'https://*.razorpay.com' : new URL(origin).origin,

    createOrder: (receipt: string, amount: number) =>
      call(order, 'orders', { amount, currency: 'INR', receipt }),
    findOrder: async (receipt: string) =>
      (await call(listOf(order), `orders?receipt=${receipt}`)).items.find(
        each => each.receipt === receipt,
      ),
    payment: (id: string) => call(payment, `payments/${id}`),
    paymentsOf: async (orderId: string) =>
      (await call(listOf(payment), `orders/${orderId}/payments`)).items,
    capture: ({ id, amount, currency }: Payment) =>
      call(payment, `payments/${id}/capture`, { amount, currency }),
    createRefund: (paymentId: string, amount: number, key: string) =>
      call(refund, `payments/${paymentId}/refund`, { amount }, { 'x-refund-idempotency': key }),
    refund: (id: string) => call(refund, `refunds/${id}`),

    isSignedByCheckout: (orderId: string, paymentId: string, signature: string) =>
      sameSecret(signature, hmac(keySecret, `${orderId}|${paymentId}`)),
    isSignedWebhook: (body: Buffer, signature: string) =>
      sameSecret(signature, hmac(webhookSecret, body)),
  };
}

/** What a webhook says of a payment or a refund. Other events hold neither. */
export function readEvent(body: Buffer): { payment?: Payment; refund?: Refund } {
  let json: unknown;
  try {
    json = JSON.parse(body.toString());
  } catch {
    return {};
  }
  const payload = event.safeParse(json).data?.payload;
  return { payment: payload?.payment?.entity, refund: payload?.refund?.entity };
}
