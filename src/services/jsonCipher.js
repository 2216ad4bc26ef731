import { cmac, gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

const FORMAT_PREFIX = 'v1:';
const SUBKEY_BYTE_COUNT = 32;

// A key holds two independent AES-256 keys.
const getCipherKey = key => toByteArray(key).slice(0, SUBKEY_BYTE_COUNT);
const getDigestKey = key => toByteArray(key).slice(SUBKEY_BYTE_COUNT);

// managedNonce prepends a new random nonce to each ciphertext.
const createCipher = (key, context) =>
  managedNonce(gcm)(getCipherKey(key), encodeJson(context));

export function generateKey() {
  return fromByteArray(randomBytes(2 * SUBKEY_BYTE_COUNT));
}

/** Returns the AES-CMAC of `value`, which is stable and reveals nothing without `key`. */
export function digestJson(value, { key }) {
  return bytesToHex(cmac(encodeJson(value), getDigestKey(key)));
}

/** Encrypts `value` with AES-256-GCM. Decryption requires the same `context`. */
export function encryptJson(value, { key, context }) {
  return (
    FORMAT_PREFIX +
    fromByteArray(createCipher(key, context).encrypt(encodeJson(value)))
  );
}

/** Throws if `ciphertext` was altered, or `key` or `context` differs. */
export function decryptJson(ciphertext, { key, context }) {
  const bytes = toByteArray(ciphertext.slice(FORMAT_PREFIX.length));
  return decodeJson(createCipher(key, context).decrypt(bytes));
}

// React Native documents no TextDecoder, so JSON is escaped to ASCII: one byte a character.
function encodeJson(value) {
  const asciiJson = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return Uint8Array.from(asciiJson, character => character.charCodeAt(0));
}

function decodeJson(bytes) {
  return JSON.parse(
    Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
  );
}
