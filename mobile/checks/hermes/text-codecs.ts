// A phone has both, from Hermes and from Expo. The VM that npm offers is older.
globalThis.TextEncoder = class {
  encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};
globalThis.TextDecoder = class {
  decode = (bytes) => decodeURIComponent(escape(String.fromCharCode(...bytes)));
};
