import { Recent } from "./lib/recent";
import type { Clock } from "./ports";
import type { LiveTransfer } from "./types";

const UPLOADING_MS = 2000;
const SHOWN_MS = 5000;

/** What has moved in the last few seconds, for the companion's page. */
export class Activity {
  private readonly seen = new Recent<string, { transfer: LiveTransfer; at: number }>(64);
  private uploadedAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  note(transfer: LiveTransfer): void {
    const at = this.clock.now();
    this.seen.set(transfer.id, { transfer, at });
    if (transfer.direction === "up") this.uploadedAt = at;
  }

  end(id: string): void {
    this.seen.delete(id);
  }

  live(): LiveTransfer[] {
    const since = this.clock.now() - SHOWN_MS;
    const transfers = [...this.seen.values()].filter(({ at }) => at > since).map(({ transfer }) => transfer);
    return transfers.sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  isUploading(): boolean {
    return this.clock.now() - this.uploadedAt < UPLOADING_MS;
  }
}
