import { ErrorBody, HomewardError } from "@homeward/protocol";
import { decode, ExtensionCodec, encode } from "@msgpack/msgpack";

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) => {
    if (value instanceof HomewardError) return encode(value.toBody(), { ignoreUndefined: true });
    return value instanceof Error ? encode(value.message) : null;
  },
  decode: (bytes) => {
    const sent = decode(bytes);
    return typeof sent === "string" ? new Error(sent) : HomewardError.fromBody(ErrorBody.parse(sent));
  },
});

/** Calls travel as MessagePack, so that bytes stay bytes and an error keeps its code. */
export const WIRE = {
  serialize: (message: unknown) => encode(message, { extensionCodec, ignoreUndefined: true }),
  deserialize: (bytes: ArrayBuffer | Uint8Array) => decode(bytes, { extensionCodec }),
  timeout: -1,
};
