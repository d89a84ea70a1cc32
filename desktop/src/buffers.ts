/*
 * Left to the collector, chunks set off a full collection every few of them, which costs more than encrypting them,
 * and the C allocator then keeps their memory for good. So they are used again for as long as work lasts.
 */
// The cipher's thread loads this too, and starts sooner without the schemas.
import { CHUNK_BYTES, MAX_FRAME_HEADER_BYTES } from "@homeward/protocol/limits";

/** Room for any sealed chunk or frame. */
const CAPACITY = CHUNK_BYTES + MAX_FRAME_HEADER_BYTES + 1024;
const POOLED_FROM_BYTES = 1024 * 1024;
const IDLE_MS = 5000;

const spare: SharedArrayBuffer[] = [];
const idle = setTimeout(() => spare.splice(0), IDLE_MS).unref();

/** What is moved into a closed port is freed at once. */
const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** Whether another thread can use it with no copy. */
export const isShared = (bytes: Uint8Array) => bytes.buffer instanceof SharedArrayBuffer;

/** A message copies the whole buffer behind a view, unless that is shared. */
export const forThread = (bytes: Uint8Array) => (isShared(bytes) ? bytes : new Uint8Array(bytes));

/** Not zeroed: it may hold an earlier chunk, so every byte must be written before any is read. */
export function allocate(length: number): Buffer {
  if (length < POOLED_FROM_BYTES || length > CAPACITY) return Buffer.allocUnsafeSlow(length);
  // A growable buffer takes its pages straight from the system, and gives them back.
  return Buffer.from(spare.pop() ?? new SharedArrayBuffer(CAPACITY, { maxByteLength: CAPACITY }), 0, length);
}

/** Gives up the whole buffer behind `bytes`, which nothing may be using. Leaving it out costs only speed. */
export function discard({ buffer }: Uint8Array): void {
  if (buffer instanceof SharedArrayBuffer) {
    if (!spare.includes(buffer)) spare.push(buffer);
    idle.refresh();
    // Small buffers are views into Node's own pool.
  } else if (buffer.byteLength > Buffer.poolSize) nowhere.postMessage(null, [buffer]);
}

export function copyInto(target: Uint8Array, offset: number, piece: Uint8Array): void {
  // Into shared memory `set` copies a byte at a time.
  if (piece.length > 0) Buffer.from(target.buffer, target.byteOffset + offset, piece.length).fill(piece);
}

/** Copies a piece that a socket or a cipher has delivered into `target`, and is done with it. */
export function drain(piece: Uint8Array, target: Uint8Array, offset: number): number {
  const { length } = piece;
  copyInto(target, offset, piece);
  if (length === piece.buffer.byteLength) discard(piece);
  return length;
}
