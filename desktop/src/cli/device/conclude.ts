import type { Engine } from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import { countOf } from "../format";
import { describeError, fail, report } from "../output";
import { obstacle } from "./session";

type Counts = ({ uploaded: number } | { downloaded: number }) & {
  skipped: number;
  failed: number;
  ignored?: number;
};

/** The last word of a transfer, as `3 files uploaded, 2 skipped, 1 failed.`, and why it ended early if it did. */
export function conclude({ trust }: Engine, stoppedBy: ErrorCode | null, counts: Counts): void {
  const error = stoppedBy ? describeError(obstacle(stoppedBy, trust.state.getState())) : undefined;
  if (error) fail(error.message);
  if (counts.failed > 0) process.exitCode = 1;
  const phrases = Object.entries(counts).flatMap(([label, count], index) => {
    if (index === 0) return `${countOf(count, "file")} ${label}`;
    if (count === 0) return [];
    return `${count.toLocaleString("en-US")} ${error && label === "failed" ? "left" : label}`;
  });
  report({ ...counts, error }, `${phrases.join(", ")}.`);
}

/** A cause, with the file's name unless it has that already. */
export function aboutFile(path: string, cause: string | null): string {
  return cause?.includes(path) ? cause : `${path}: ${cause}`;
}
