import { createSealer } from "@homeward/protocol";
import { testCrypto } from "@homeward/testkit/bytes";
import { Hono } from "hono";
import { errorReply } from "../src/server/mount";
import { mountLibraryRoutes } from "../src/server/routes";

export const sealer = createSealer(testCrypto, new Uint8Array(32));

/** The library's routes for one paired device, with no socket. */
export function appFor(library, caller) {
  const app = new Hono();
  app.use((c, next) => {
    c.set("caller", caller);
    c.set("sealer", sealer);
    return next();
  });
  mountLibraryRoutes(app, library);
  app.onError(errorReply);
  return app;
}

/** Sends `input` as the route takes it: bytes as they are, anything else as a query or as JSON. */
export function request(app, { method, path }, input?, parameters = {}): Promise<Response> {
  const url = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(parameters[name]));
  if (["GET", "HEAD", "DELETE"].includes(method))
    return app.request(`${url}?${new URLSearchParams(input)}`, { method });
  return app.request(url, {
    method,
    body: input instanceof Uint8Array ? input : JSON.stringify(input ?? {}),
  });
}
