import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// The hash runs on the JavaScript thread, which has no JIT, at every unlock.
const DEFAULT_ITERATION_COUNT = 2000;

function deriveDigest(pin, { salt, iterationCount }) {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterationCount, dkLen: 32 }));
}

export function createPinHash(pin, { salt, iterationCount = DEFAULT_ITERATION_COUNT }) {
  return { salt, iterationCount, digest: deriveDigest(pin, { salt, iterationCount }) };
}

export function matchesPinHash(pin, pinHash) {
  return deriveDigest(pin, pinHash) === pinHash.digest;
}
