/** Smaller buffers may be views into Node's shared pool, and cost the collector little. */
const WORTHWHILE_BYTES = 32 * 1024;

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Frees the whole buffer behind `bytes` now; nothing may be using it. Left to the collector, chunks set off a full
 * collection every few of them, which costs more than encrypting them. What is moved into a closed port is freed.
 */
export function discard({ buffer }: Uint8Array): void {
  if (buffer instanceof ArrayBuffer && buffer.byteLength >= WORTHWHILE_BYTES)
    nowhere.postMessage(null, [buffer]);
}
