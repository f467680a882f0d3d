import './installTextDecoder.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

/** Returns the text of `bytes`, or null if they are binary data. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  return encoding && legacyHookDecode(bytes, encoding);
}

/** The detector unpacks its model on its first call, which takes seconds on a slow device. */
export function preloadEncodingModel() {
  decodeText(Uint8Array.from('Quantità e peso', (character) => character.charCodeAt(0)));
}
