/** The settings of outside services. A server with none of them still starts. */
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { CommandError, describeFailure } from '../errors';
import { isLoopback } from '../loopback';
import { createFcm } from '../outside/fcm';
import { createRazorpay, RAZORPAY_ORIGIN } from '../outside/razorpay';

function isSafeUrl(value: string): boolean {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url));
}

const safeUrl = z.string().refine(isSafeUrl, 'must be an https address, or http on loopback');
const origin = safeUrl.transform(url => url.replace(/\/+$/, ''));

const serviceAccount = z.object({
  project_id: z.string(),
  private_key_id: z.string().optional(),
  private_key: z.string(),
  client_email: z.string(),
  token_uri: safeUrl,
});

function isPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

const NOT_A_KEY = "is not a service account's JSON key, as Google gives it";

const serviceAccountFile = z.string().transform((path, { addIssue }) => {
  let account;
  try {
    account = serviceAccount.safeParse(JSON.parse(readFileSync(path, 'utf8'))).data;
  } catch (error) {
    // A parser's message would quote the key.
    addIssue(
      error instanceof SyntaxError ? NOT_A_KEY : `cannot be read (${describeFailure(error)})`,
    );
    return undefined;
  }
  if (!account || !isPrivateKey(account.private_key)) addIssue(NOT_A_KEY);
  return account;
});

export const outsideVariables = {
  FCM_SERVICE_ACCOUNT: serviceAccountFile.optional(),
  FCM_URL: origin.default('https://fcm.googleapis.com'),
  UPCITEMDB_URL: origin.default('https://api.upcitemdb.com'),
  RAZORPAY_KEY_ID: z.string().optional(),
  RAZORPAY_KEY_SECRET: z.string().optional(),
  RAZORPAY_WEBHOOK_SECRET: z.string().optional(),
  RAZORPAY_URL: origin.default(RAZORPAY_ORIGIN),
};

export function outsideClients(env: z.infer<z.ZodObject<typeof outsideVariables>>) {
  const {
    RAZORPAY_KEY_ID: keyId,
    RAZORPAY_KEY_SECRET: keySecret,
    RAZORPAY_WEBHOOK_SECRET: webhookSecret,
  } = env;
  const keys =
    keyId && keySecret && webhookSecret ? { keyId, keySecret, webhookSecret } : undefined;
  if (!keys && (keyId ?? keySecret ?? webhookSecret))
    throw new CommandError(
      'Set RAZORPAY_KEY_ID, RAZORPAY_KEY_SECRET and RAZORPAY_WEBHOOK_SECRET together, or none of them.',
    );
  return {
    upcItemDbUrl: env.UPCITEMDB_URL,
    fcm: env.FCM_SERVICE_ACCOUNT && createFcm(env.FCM_SERVICE_ACCOUNT, env.FCM_URL),
    razorpay: keys && createRazorpay({ ...keys, origin: env.RAZORPAY_URL }),
  };
}
