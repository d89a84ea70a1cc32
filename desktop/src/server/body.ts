import type { IncomingMessage } from "node:http";
import { HomewardError } from "@homeward/protocol";
import type { HonoRequest } from "hono";
import { allocate, drain } from "../buffers";
import type { Bindings } from "./context";

function tooLarge(limit: number): HomewardError {
  return new HomewardError("too_large", `The body is larger than the ${limit} bytes that this route takes.`);
}

/** Listens for data rather than iterating: leaving a loop would destroy the socket before the refusal is sent. */
function collect(stream: IncomingMessage, capacity: number): Promise<Buffer> {
  const body = allocate(capacity);
  let length = 0;
  return new Promise((resolve, reject) => {
    const cutShort = () => reject(new HomewardError("bad_request", "The body was cut short."));
    const take = (piece: Uint8Array) => {
      if (length + piece.length > capacity) {
        stream.off("data", take).pause();
        return reject(tooLarge(capacity));
      }
      length += drain(piece, body, length);
    };
    if (stream.destroyed) return cutShort();
    stream.on("data", take);
    stream.once("end", () => resolve(body.subarray(0, length)));
    stream.once("error", cutShort);
    stream.once("close", () => stream.readableEnded || cutShort());
  });
}

/** The whole body in a buffer of its own. Past `limit` bytes it is refused, unread, with `too_large`. */
export async function readBody(c: { req: HonoRequest; env: Bindings }, limit: number): Promise<Uint8Array> {
  const incoming = c.env?.incoming;
  const declared = incoming ? incoming.headers["content-length"] : c.req.header("content-length");
  const capacity = declared === undefined ? limit : Number(declared);
  if (!(capacity <= limit)) throw tooLarge(limit);
  if (incoming) return collect(incoming, capacity);
  const body = new Uint8Array(await c.req.arrayBuffer());
  if (body.length > limit) throw tooLarge(limit);
  return body;
}
