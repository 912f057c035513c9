import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import 'react-native-get-random-values';

const cipher = (key: string) => managedNonce(xchacha20poly1305)(hexToBytes(key));

export const newKey = (): string => bytesToHex(randomBytes(32));

export const seal = (key: string, text: string): string =>
  bytesToHex(cipher(key).encrypt(utf8ToBytes(text)));

/** Throws unless this key sealed it. Hermes has no TextDecoder, so the bytes are read as an address's. */
export const unseal = (key: string, sealed: string): string =>
  decodeURIComponent(bytesToHex(cipher(key).decrypt(hexToBytes(sealed))).replace(/../g, '%$&'));
