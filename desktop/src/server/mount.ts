import {
  BINARY_ROUTES,
  HomewardError,
  JSON_ROUTES,
  type JsonRoute,
  MAX_JSON_BYTES,
  type ParsedInput,
  parse,
  parseJson,
  type RouteReply,
} from "@homeward/protocol";
import type { HonoRequest } from "hono";
import type * as z from "zod";
import { discard } from "../buffers";
import { readBody } from "./body";
import type { Bindings, PairedApp, PairedContext } from "./context";

export function jsonReply(value: unknown, status = 200): Response {
  return new Response(JSON.stringify(value), { status, headers: { "content-type": "application/json" } });
}

/** TLS encrypts all that it is given at once, into memory of its own. */
const SLICE_BYTES = 256 * 1024;

function inSlices(bytes: Uint8Array): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      for (let start = 0; start < bytes.length; start += SLICE_BYTES)
        controller.enqueue(bytes.subarray(start, start + SLICE_BYTES));
      controller.close();
    },
  });
}

/** Frees what was sealed at once, and the reply once it has left. On a socket it is written with no copy. */
export function sealedReply(c: PairedContext, sealed: Uint8Array, plain: Uint8Array[] = []): Response {
  plain.forEach(discard);
  c.env?.outgoing?.once("finish", () => discard(sealed));
  return new Response(inSlices(sealed), {
    headers: { "content-type": "application/octet-stream", "content-length": String(sealed.length) },
  });
}

export function errorReply(error: unknown): Response {
  const known = HomewardError.from(error);
  return jsonReply(known.toBody(), known.status);
}

/** The query of a GET or DELETE, otherwise the JSON body, of which an empty one stands for `{}`. */
export async function readInput<Input>(
  c: { req: HonoRequest; env: Bindings },
  schema: z.ZodType<Input>,
  limit = MAX_JSON_BYTES,
): Promise<Input> {
  if (["GET", "HEAD", "DELETE"].includes(c.req.method)) return parse(schema, c.req.query());
  const body = await readBody(c, limit);
  return body.length === 0 ? parse(schema, {}) : parseJson(schema, body);
}

/** Mounts a route of `JSON_ROUTES`. A handler refuses by throwing a `HomewardError`. */
export function mountJson<Name extends keyof typeof JSON_ROUTES>(
  app: PairedApp,
  name: Name,
  handle: (input: ParsedInput<Name>, c: PairedContext) => RouteReply<Name> | Promise<RouteReply<Name>>,
): void {
  const { method, path, input }: JsonRoute = JSON_ROUTES[name];
  app.on(method, path, async (c) =>
    jsonReply(await handle((await readInput(c, input)) as ParsedInput<Name>, c)),
  );
}

/** Mounts a route of `BINARY_ROUTES`, whose handler reads its own body and makes its own reply. */
export function mountBinary(
  app: PairedApp,
  name: keyof typeof BINARY_ROUTES,
  handle: (c: PairedContext) => Promise<Response>,
): void {
  const { method, path } = BINARY_ROUTES[name];
  if (method !== "HEAD") app.on(method, path, handle);
  // Hono routes a HEAD as a GET.
  else app.get(path, (c, next) => (c.req.method === "HEAD" ? handle(c) : next()));
}
