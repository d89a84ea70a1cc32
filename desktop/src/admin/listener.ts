import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { AdminAddress } from "./address";
import type { AdminApi } from "./api";
import { createAdminApp } from "./app";

/** On a free loopback port, with a token that lasts as long as this run. */
export async function listenForOwner(
  api: AdminApi,
  onError: (error: unknown) => void,
): Promise<{ address: AdminAddress; close(): void }> {
  const server = createServer({ keepAliveTimeout: 60_000, headersTimeout: 10_000 }).listen(0, "127.0.0.1");
  server.maxConnections = 128;
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const address = { origin, token: randomBytes(32).toString("hex") };
  server
    .on("error", onError)
    .on("request", getRequestListener(createAdminApp({ api, ...address, onError }).fetch));
  return { address, close: () => server.close().closeAllConnections() };
}
