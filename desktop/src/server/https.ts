import { constants } from "node:crypto";
import { createServer, type Server } from "node:https";
import { getRequestListener } from "@hono/node-server";
import type { Identity } from "../trust/identity";

/** Longer than OkHttp keeps an idle connection, so that the client is the one to close it. */
const KEEP_ALIVE_MS = 6 * 60_000;
/** Only silence counts: a slow link may take as long as it needs. */
const SILENCE_MS = 2 * 60_000;
/** Room for the longest path and cursor, percent-encoded. */
const MAX_HEADER_BYTES = 64 * 1024;

/** A server that listens nowhere. It is given its connections through the `connection` event. */
export function createHttps(identity: Identity, fetch: Parameters<typeof getRequestListener>[0]): Server {
  const answer = getRequestListener(fetch, { hostname: "localhost" });
  const server = createServer(
    {
      cert: identity.certificate,
      key: identity.privateKey,
      minVersion: "TLSv1.2",
      // A resumed session shows no certificate, and clients must check the pin on every connection.
      secureOptions: constants.SSL_OP_NO_TICKET | constants.SSL_OP_NO_RENEGOTIATION,
      maxHeaderSize: MAX_HEADER_BYTES,
      keepAliveTimeout: KEEP_ALIVE_MS,
      requestTimeout: 0,
    },
    (incoming, outgoing) => {
      outgoing.on("timeout", () => {
        const isWorking = incoming.complete && !outgoing.headersSent;
        if (!isWorking) incoming.socket.destroy();
      });
      void answer(incoming, outgoing);
    },
  );
  server.timeout = SILENCE_MS;
  return server;
}
