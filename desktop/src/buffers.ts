/*
 * Left to the collector, chunks set off a full collection every few of them, which costs more than encrypting them,
 * and the C allocator then keeps their memory for good. So they are used again while work lasts, and then freed.
 */
import { MAX_SEALED_FRAME_BYTES } from "@homeward/protocol";

const POOLED_FROM_BYTES = 1024 * 1024;
const MOST_SPARE = 12;
const IDLE_MS = 5000;

const lent = new WeakSet<ArrayBufferLike>();
const spare: ArrayBuffer[] = [];
const idle = setTimeout(() => spare.splice(0).forEach(free), IDLE_MS).unref();

/** What is moved into a closed port is freed at once. */
const { port1: nowhere } = new MessageChannel();
nowhere.close();
const free = (buffer: ArrayBuffer) => nowhere.postMessage(null, [buffer]);

/** Not zeroed: it may hold an earlier chunk, so every byte must be written before any is read. */
export function allocate(length: number): Buffer<ArrayBuffer> {
  if (length < POOLED_FROM_BYTES || length > MAX_SEALED_FRAME_BYTES) return Buffer.allocUnsafeSlow(length);
  // A resizable buffer takes its pages straight from the system, and gives them back.
  const buffer =
    spare.pop() ?? new ArrayBuffer(MAX_SEALED_FRAME_BYTES, { maxByteLength: MAX_SEALED_FRAME_BYTES });
  lent.add(buffer);
  return Buffer.from(buffer, 0, length);
}

/** Gives up the whole buffer behind `bytes`, which nothing may be using. Leaving it out costs only speed. */
export function discard({ buffer }: Uint8Array): void {
  // Small buffers are views into Node's own shared pool.
  if (!(buffer instanceof ArrayBuffer) || buffer.byteLength <= Buffer.poolSize || spare.includes(buffer))
    return;
  if (lent.has(buffer) && spare.length < MOST_SPARE) {
    spare.push(buffer);
    idle.refresh();
  } else free(buffer);
}

/** Copies a piece that a socket has delivered into `target`, and is done with it. Gives its length. */
export function drain(piece: Uint8Array, target: Uint8Array, offset: number): number {
  const { length } = piece;
  target.set(piece, offset);
  if (length === piece.buffer.byteLength) discard(piece);
  return length;
}
