import { HomewardError, hasCode, totalLength, type UploadTarget, WINDOW_CHUNKS } from "@homeward/protocol";
import type { CallOptions, ServerClient } from "../client/server-client";
import type { JobRow } from "../database/tables";
import { throwIfAborted } from "../lib/abort";
import type { Ports } from "../ports";
import type { JobResult, ReadyJob } from "./jobs";
import type { Slot } from "./slots";

const CHUNK_RETRIES = 3;

/** What one batch, or one large file, is given to do its work. */
export interface Task {
  ports: Ports;
  client: ServerClient;
  signal: AbortSignal;
  /** Already held. The queue releases it at the end if the task has not. */
  slot: Slot;
  nextSlot(): Promise<Slot>;
  /** For a short question about the content. It stays off the connections for that, so that those are few and warm. */
  asking: CallOptions;
  /** For a request that moves that much content, which then waits for room on the link. */
  carrying(bytes: number): Required<Pick<CallOptions, "signal" | "inTurn">>;
  /** @param moved how many of the job's bytes crossed the link just now. */
  progress(job: JobRow, bytesDone: number, moved: number): void;
  /** The job has moved all its bytes and is being checked. */
  hashing(job: JobRow): void;
}

/** Where an upload's bytes come from: the photo library, or a file. */
export interface Origin {
  /** Rejects with the cause where the source cannot be had. */
  open(job: ReadyJob): Promise<string>;
  target(job: ReadyJob): UploadTarget;
  /** Called once the bytes have been read. Rejects with `source_changed` unless they are those that were hashed. */
  assertUnchanged(job: ReadyJob): Promise<void>;
  /** Whether the computer said a moment ago that it lacks this content. True once at most. */
  wasJustAbsent(job: ReadyJob): boolean;
  /** Bytes of these jobs are about to be sent. */
  sending(jobs: ReadyJob[]): Promise<void>;
  /** Called before the computer is asked; the function that it gives is told the answers. */
  expectAnswers(): (results: JobResult[]) => Promise<void>;
  /** The source is not what was hashed: have it hashed again, in place of this job. */
  startOver(job: JobRow, error: HomewardError): Promise<void>;
  /** The job needs its source no longer. */
  release(job: JobRow): Promise<void>;
}

export const sourceChanged = (job: JobRow) =>
  new HomewardError("source_changed", `${job.name} changed while it was being sent.`);

/** A chunk that fails its tag check, at either end, is dropped and tried up to three more times. */
export async function withChunkRetries<T>(move: () => Promise<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      return await move();
    } catch (error) {
      if (!hasCode(error, "chunk_corrupt") || retries === CHUNK_RETRIES) throw error;
    }
  }
}

/** For a request that sends these pieces. They are given up once they are sealed, as a retry sends the same again. */
export function sending(task: Task, pieces: Uint8Array[]): CallOptions {
  const { signal, inTurn } = task.carrying(totalLength(pieces));
  return {
    signal,
    inTurn(send) {
      for (const piece of pieces) task.ports.discard?.(piece);
      return withChunkRetries(() => inTurn(send));
    },
  };
}

/**
 * Moves the chunks with those rising indexes side by side, each in a slot, never more than the window past
 * the lowest unfinished one. After a failure it starts no more, and lets the others end.
 */
export async function moveChunks(task: Task, indexes: number[], move: (index: number) => Promise<void>) {
  const moving = new Map<number, Promise<void>>();
  const errors: unknown[] = [];
  let held: Slot | null = task.slot;
  for (const index of indexes) {
    for (const [lowest, finished] of moving) if (index - lowest >= WINDOW_CHUNKS) await finished;
    const slot: Slot = held ?? (await task.nextSlot());
    held = null;
    if (errors.length > 0 || task.signal.aborted) {
      slot.release();
      break;
    }
    const finished = move(index).then(
      () => slot.release(),
      (error) => {
        errors.push(error);
        slot.release();
      },
    );
    moving.set(
      index,
      finished.then(() => void moving.delete(index)),
    );
  }
  held?.release();
  await Promise.all(moving.values());
  if (errors.length > 0) throw errors[0];
  throwIfAborted(task.signal);
}

export function range(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from) }, (_, step) => from + step);
}
