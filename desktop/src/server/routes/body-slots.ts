import { HomewardError } from "@homeward/protocol";
import pLimit, { type LimitFunction } from "p-limit";
import type { PairedContext } from "../context";

/** Each slot holds a chunk twice, sealed and plain. A device gets its whole window, and never all of the slots. */
const SLOTS = 14;
const SLOTS_PER_DEVICE = 10;
const MAX_WAITING_PER_DEVICE = 256;

/** Bounds the chunks and batches in memory. A request waits for its slot with its body unread. */
export class BodySlots {
  private readonly all = pLimit(SLOTS);
  private readonly devices = new Map<string, LimitFunction>();

  /** The slot is free again once `answer` has ended and its reply has left. */
  run(c: PairedContext, answer: () => Promise<Response>): Promise<Response> {
    const { deviceId } = c.var.caller;
    const own = this.devices.get(deviceId) ?? pLimit(SLOTS_PER_DEVICE);
    this.devices.set(deviceId, own);
    if (own.pendingCount >= MAX_WAITING_PER_DEVICE) {
      throw new HomewardError("busy", "This device has too many requests waiting.");
    }
    const outgoing = c.env?.outgoing;
    const left = outgoing && !outgoing.destroyed && new Promise((resolve) => outgoing.once("close", resolve));
    return new Promise((resolve, reject) => {
      void own(this.all, async () => {
        await answer().then(resolve, reject);
        await left;
      });
    });
  }
}
