import { CHUNK_BYTES } from "@homeward/protocol";
import { pairedEngine, seededBytes } from "@homeward/testkit";
import { expect, onTestFinished } from "vitest";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** A paired phone that is closed with the test, and must then have reported nothing and left no file open. */
export async function newPhone(options?: Parameters<typeof pairedEngine>[0]) {
  const phone = await pairedEngine(options);
  onTestFinished(async () => {
    await phone.close();
    expect(phone.reported).toEqual([]);
    expect(phone.files.openHandles).toBe(0);
  });
  return Object.assign(phone, {
    status: () => phone.engine.backup.state.getState(),
    connection: () => phone.engine.trust.state.getState(),
    jobs: (filter = "all") => phone.engine.transfers.list(filter, { offset: 0, limit: 5000 }),
    /** Awaits an engine call that needs fake time to pass. */
    call: (work) => phone.clock.finish(work),
  });
}

/** Content that takes that many chunks, the last of them short. */
export const chunksOf = (count: number, seed = 0) => seededBytes((count - 1) * CHUNK_BYTES + 1000, seed);

export const sentChunks = (phone) => phone.server.requests("putChunk").map((request) => request.index);
