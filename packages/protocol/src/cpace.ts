// CPace (draft-irtf-cfrg-cpace) over ristretto255 and SHA-512, in its initiator and responder form.
import { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js";
import { bytesToNumberLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

const { Point } = ristretto255;
type Point = InstanceType<typeof Point>;

const DOMAIN = "CPaceRistretto255";
const SHA512_BLOCK_BYTES = 128;

function withLength(bytes: Uint8Array): Uint8Array {
  const leb128: number[] = [];
  let rest = bytes.length;
  for (; rest >= 0x80; rest >>= 7) leb128.push((rest & 0x7f) | 0x80);
  return concatBytes(Uint8Array.of(...leb128, rest), bytes);
}

/** The draft's `lv_cat`. */
export function joinWithLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(...fields.map(withLength));
}

export function generator(password: Uint8Array, channel: Uint8Array, sessionId: Uint8Array): Point {
  const domain = utf8ToBytes(DOMAIN);
  const padding = Math.max(0, SHA512_BLOCK_BYTES - 1 - joinWithLengths(domain, password).length);
  const seed = sha512(joinWithLengths(domain, password, new Uint8Array(padding), channel, sessionId));
  return (ristretto255_hasher as Required<typeof ristretto255_hasher>).deriveToCurve(seed);
}

/** @param random 32 bytes, of which the low 252 bits are used. */
export function scalar(random: Uint8Array): bigint {
  return bytesToNumberLE(random) % BigInt(2) ** BigInt(252);
}

/** Null where the peer's key is not a point of the group, or is its identity. */
export function sharedPoint(secret: bigint, peerKey: Uint8Array): Uint8Array | null {
  try {
    const shared = Point.fromBytes(peerKey).multiply(secret);
    return shared.equals(Point.ZERO) ? null : shared.toBytes();
  } catch {
    return null;
  }
}

export interface Share {
  publicKey: Uint8Array;
  associatedData: Uint8Array;
}

/** The draft's ISK. */
export function intermediateKey(
  sessionId: Uint8Array,
  shared: Uint8Array,
  first: Share,
  second: Share,
): Uint8Array {
  return sha512(
    joinWithLengths(
      utf8ToBytes(`${DOMAIN}_ISK`),
      sessionId,
      shared,
      first.publicKey,
      first.associatedData,
      second.publicKey,
      second.associatedData,
    ),
  );
}
