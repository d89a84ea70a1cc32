import type { ErrorCode, ErrorDetails } from "@homeward/protocol";
import type { AnyRouteName } from "./handlers";

export interface LoggedRequest {
  route: AnyRouteName;
  /** Without the query. */
  path: string;
  /** The chunk's, on the two chunk routes. */
  index: number | null;
  /** The query, or the body of a JSON route. */
  input: unknown;
  bodyBytes: number;
  lane: "bulk" | "browse";
  at: number;
  /** Null while it is on its way, and for ever if it was lost. */
  status: number | null;
}

export interface Fault {
  /** Any route by default. */
  route?: AnyRouteName | AnyRouteName[];
  /** One chunk only. */
  index?: number;
  when?(request: LoggedRequest): boolean;
  /** Once by default. `Infinity` lasts until the fault is removed. */
  times?: number;
  /**
   * `drop`: the request never arrives. `dropReply`: it is carried out and the reply is lost.
   * `stall`: silence until the time-out. `corrupt`: one bit of the sealed body flips on the way.
   * An error code: the stand-in refuses with it, as 403 for `folder_locked` or 423 for `too_many_pins`.
   */
  effect: "drop" | "dropReply" | "stall" | "corrupt" | ErrorCode;
  details?: ErrorDetails;
}

export class Faults {
  readonly #left = new Map<Fault, number>();

  add(fault: Fault): () => void {
    this.#left.set(fault, fault.times ?? 1);
    return () => void this.#left.delete(fault);
  }

  /** The first fault that matches, which is used up by one. */
  take(request: LoggedRequest): Fault | undefined {
    for (const [fault, left] of this.#left) {
      const { route = request.route, index = request.index, when = () => true } = fault;
      if (left === 0 || ![route].flat().includes(request.route) || index !== request.index || !when(request))
        continue;
      this.#left.set(fault, left - 1);
      return fault;
    }
    return undefined;
  }
}

export function flipOneBit(bytes: Uint8Array): Uint8Array {
  const flipped = new Uint8Array(bytes);
  flipped.set([(bytes.at(-1) ?? 0) ^ 1], bytes.length - 1);
  return flipped;
}
