import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// jschardet decodes through the global TextDecoder, and Expo's supports UTF-8 only.
globalThis.TextDecoder = TextDecoder;
