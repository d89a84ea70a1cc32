import * as z from "zod";
import { SEAL_OVERHEAD, type Sealer } from "./chunks";
import { totalLength } from "./crypto";
import { type ErrorCode, encodeJson, HomewardError, parseJson } from "./errors";
import { CHUNK_BYTES, MAX_BATCH_FILES, MAX_FRAME_HEADER_BYTES } from "./limits";

/*
 * A frame packs small files into one request, sealed as chunk 0:
 * the header's length (4 bytes, big-endian), the header (JSON: [{ meta, length }]), then each file's bytes.
 */

const LENGTH_BYTES = 4;
export const MAX_SEALED_FRAME_BYTES = LENGTH_BYTES + MAX_FRAME_HEADER_BYTES + CHUNK_BYTES + SEAL_OVERHEAD;

export interface FrameItem<Meta> {
  meta: Meta;
  bytes: Uint8Array;
}

export function encodeFrame<Meta>(items: FrameItem<Meta>[]): Uint8Array[] {
  const header = encodeJson(items.map(({ meta, bytes }) => ({ meta, length: bytes.length })));
  const contents = items.map(({ bytes }) => bytes);
  if (
    items.length > MAX_BATCH_FILES ||
    header.length > MAX_FRAME_HEADER_BYTES ||
    totalLength(contents) > CHUNK_BYTES
  ) {
    throw new HomewardError("too_large", `A batch holds at most ${MAX_BATCH_FILES} files and 4 MiB.`);
  }
  const prefix = new Uint8Array(LENGTH_BYTES);
  new DataView(prefix.buffer).setUint32(0, header.length);
  return [prefix, header, ...contents];
}

const headerOf = (meta: z.ZodType) =>
  z.array(z.object({ meta, length: z.int().min(0).max(CHUNK_BYTES) })).max(MAX_BATCH_FILES);
/** A schema is compiled when it is first used, which costs more than reading a header. */
const headers = new WeakMap<z.ZodType, ReturnType<typeof headerOf>>();

/** The items' bytes are views into `frame`. */
export function decodeFrame<Meta>(
  meta: z.ZodType<Meta>,
  frame: Uint8Array,
  code: ErrorCode = "bad_request",
): FrameItem<Meta>[] {
  if (frame.length < LENGTH_BYTES) throw new HomewardError(code, "The batch has no header.");
  const headerBytes = new DataView(frame.buffer, frame.byteOffset).getUint32(0);
  let offset = LENGTH_BYTES + headerBytes;
  if (headerBytes > MAX_FRAME_HEADER_BYTES || offset > frame.length) {
    throw new HomewardError(code, "The batch's header is longer than allowed or than the batch.");
  }
  const Header = headers.get(meta) ?? headerOf(meta);
  headers.set(meta, Header);
  const items = parseJson(Header, frame.subarray(LENGTH_BYTES, offset), code).map((item) => {
    offset += item.length;
    return { meta: item.meta as Meta, bytes: frame.subarray(offset - item.length, offset) };
  });
  if (offset !== frame.length)
    throw new HomewardError(code, "The batch's files do not add up to its length.");
  return items;
}

export async function sealFrame<Meta>(sealer: Sealer, items: FrameItem<Meta>[]): Promise<Uint8Array> {
  return sealer.seal(0, ...encodeFrame(items));
}

export async function openFrame<Meta>(
  sealer: Sealer,
  meta: z.ZodType<Meta>,
  sealed: Uint8Array,
  code?: ErrorCode,
): Promise<FrameItem<Meta>[]> {
  return decodeFrame(meta, await sealer.open(0, sealed), code);
}
