import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export type Keys = ReturnType<typeof deriveKeys>;

/** One key per purpose. The purposes' names are part of the stored format. */
export function deriveKeys(secret: string) {
  const derive = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'employee-perks', purpose, 32));
  const hasher = (purpose: string) => {
    const key = createSecretKey(derive(purpose));
    return (text: string) => createHmac('sha256', key).update(text).digest('base64url');
  };
  const cardKey = createSecretKey(derive('gift-card-encryption'));

  return {
    fingerprint: derive('fingerprint').toString('base64url'),
    accessTokenKey: derive('access-token'),
    signRefreshToken: hasher('refresh-token'),
    signConsoleToken: hasher('console-token'),
    signLink: hasher('mailed-link'),
    hashRequest: hasher('request'),
    hashSignIn: hasher('sign-in'),
    hashCardCode: hasher('gift-card-lookup'),

    seal(text: string): string {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', cardKey, iv);
      const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },

    unseal(sealed: string): string {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', cardKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const body = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      return Buffer.concat([body, decipher.final()]).toString();
    },
  };
}

/** Compares in a time that tells nothing of either value. */
export function sameSecret(a: string, b: string): boolean {
  const digest = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(a), digest(b));
}
