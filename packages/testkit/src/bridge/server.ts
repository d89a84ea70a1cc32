import { randomBytes, timingSafeEqual } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import type { AdminAddress } from "@homeward/desktop/admin/address";
import express from "express";
import { WebSocketServer } from "ws";
import type { DemoPhone } from "../demo/phone";
import { ASSET_PATH, FILE_PATH, SOCKET_PATH, TOKEN_KEY } from "./api";
import { openSession } from "./session";

const LAUNCH_PATH = "/bridge/launch";
const LAUNCH_PAGE = `<!doctype html><title>Homeward</title>
<script>localStorage.setItem("${TOKEN_KEY}", location.hash.replace("#token=", "")); location.replace("/")</script>`;

/** A user's file is never run as a page of the origin that holds the token. */
const FILE_OPTIONS = {
  dotfiles: "allow",
  headers: { "content-security-policy": "sandbox", "x-content-type-options": "nosniff" },
} as const;

export interface Bridge {
  origin: string;
  token: string;
  /** Its `pageLink` opens the app with the token. */
  launcher: AdminAddress;
  close(): Promise<void>;
}

/** Serves the web build on loopback, and lends it `phone`, to one page at a time. */
export async function startBridge(phone: DemoPhone, webFolder: string): Promise<Bridge> {
  const token = randomBytes(32).toString("hex");
  const app = express();
  const server = createServer(app).listen(0, "127.0.0.1");
  await once(server, "listening");
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const origin = `http://${host}`;

  const isOwnSite = ({ headers }: IncomingMessage) =>
    headers.host === host && (headers.origin ?? origin) === origin;
  const queryOf = ({ url = "" }: IncomingMessage, name: string) =>
    URL.parse(url, origin)?.searchParams.get(name) ?? "";
  function hasToken(request: IncomingMessage): boolean {
    const given = Buffer.from(queryOf(request, "token"));
    return given.length === token.length && timingSafeEqual(given, Buffer.from(token));
  }

  app.use((request, response, next) => (isOwnSite(request) ? next() : response.sendStatus(403)));
  app.get(LAUNCH_PATH, (_, response) => response.send(LAUNCH_PAGE));
  app.use("/bridge", (request, response, next) => (hasToken(request) ? next() : response.sendStatus(403)));
  app.get(FILE_PATH, (request, response) =>
    response.sendFile(phone.confinement.readable(queryOf(request, "uri")), FILE_OPTIONS),
  );
  app.get(ASSET_PATH, async (request, response) =>
    response.type("jpeg").send(await phone.pictureOf(queryOf(request, "id"))),
  );
  // Fonts are exported under the path of their package, which has `.pnpm` in it.
  app.use(express.static(webFolder, { dotfiles: "allow" }));
  app.get("/{*screen}", (_, response) => response.sendFile("index.html", { root: webFolder }));
  app.use(((_error, _request, response, _next) =>
    response.headersSent
      ? response.destroy()
      : response.sendStatus(404)) satisfies express.ErrorRequestHandler);

  let endSession = async () => {};
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    verifyClient: ({ req }: { req: IncomingMessage }) =>
      req.headers.origin === origin && isOwnSite(req) && hasToken(req),
  });
  sockets.on("connection", (socket) => {
    void endSession();
    endSession = openSession(socket, phone);
    socket.on("close", endSession).on("error", endSession);
  });

  return {
    origin,
    token,
    launcher: { origin: origin + LAUNCH_PATH, token },
    async close() {
      await endSession();
      server.close().closeAllConnections();
    },
  };
}
