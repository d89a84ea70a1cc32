import type { Socket } from "node:net";
import { HomewardError, type Os, PROTOCOL_VERSION, UNLOCK_HEADER } from "@homeward/protocol";
import { Hono } from "hono";
import type { Clock } from "../library/ports";
import type { Thumbnails } from "../library/thumbnails";
import type { Library } from "../library/types";
import type { Trust } from "../trust";
import type { PairedApp, PairedEnv } from "./context";
import { errorReply, mountJson } from "./mount";
import { mountLibraryRoutes } from "./routes";
import { assertProtocol, mountOpenRoutes } from "./routes/pairing";
import { mountThumbnailRoutes } from "./routes/thumbnails";

export interface AppOptions {
  name: string;
  os: Os;
  trust: Trust;
  library: Library;
  /** Without it, the thumbnail routes are left out. */
  thumbnails?: Thumbnails;
  clock: Clock;
  /** A request on this connection has carried a paired device's token. */
  onRecognised?(socket: Socket, deviceId: string): void;
  /** Failures that are the companion's own fault. */
  onError(error: unknown): void;
}

/** Everything that a phone can call. It needs no socket: `app.fetch(request)` answers as the listener would. */
export function createApp({
  name,
  os,
  trust,
  library,
  thumbnails,
  clock,
  onRecognised,
  onError,
}: AppOptions): PairedApp {
  const app = new Hono<PairedEnv>();
  const hello = () => ({ id: trust.identity().serverId, name, os, protocol: PROTOCOL_VERSION });
  mountOpenRoutes(app, trust.pairing, hello, clock);

  // Whatever is mounted below, and every unknown path, passes here before a byte of its body is read.
  app.use((c, next) => {
    assertProtocol(c);
    const device = trust.devices.recognise(c.req.header("authorization")?.replace(/^Bearer /i, "") ?? "");
    if (!device) throw new HomewardError("device_removed", "This device is not paired with this computer.");
    const { deviceId, sealer } = device;
    c.set("caller", { deviceId, grants: c.req.header(UNLOCK_HEADER)?.split(",") ?? [] });
    c.set("sealer", sealer);
    if (c.env?.incoming) onRecognised?.(c.env.incoming.socket, deviceId);
    return next();
  });

  mountJson(app, "status", async () => ({ name, ...(await library.device.status()) }));
  mountJson(app, "unpair", (_, c) => {
    trust.devices.remove(c.var.caller.deviceId);
    return {};
  });
  mountLibraryRoutes(app, library);
  if (thumbnails) mountThumbnailRoutes(app, thumbnails);

  app.notFound((c) =>
    errorReply(new HomewardError("not_found", `There is no route ${c.req.method} ${c.req.path}.`)),
  );
  app.onError((error) => {
    if (HomewardError.from(error).code === "internal") onError(error);
    return errorReply(error);
  });
  return app;
}
