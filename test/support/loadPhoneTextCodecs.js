// Import this before the app. @exodus/bytes takes a global Buffer as proof that TextDecoder is
// Node's, but under jest-expo it is Expo's. A phone has no Buffer, so the library loads without one.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
