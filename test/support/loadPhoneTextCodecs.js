// Import this before the app. These libraries choose their decoders by whether a global Buffer
// exists when they load. A phone has none, and has Expo's TextDecoder, as jest-expo does.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
require('xlsx');
globalThis.Buffer = Buffer;
