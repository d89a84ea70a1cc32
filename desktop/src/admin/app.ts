import { timingSafeEqual } from "node:crypto";
import { HomewardError, LibraryPath } from "@homeward/protocol";
import { Hono } from "hono";
import * as z from "zod";
import type { PairedEnv } from "../server/context";
import { errorReply, jsonReply, readInput } from "../server/mount";
import type { AdminApi, AdminInput, AdminName } from "./api";
import { pageFile } from "./page-files";

const MAX_BODY_BYTES = 32 * 1024;

const None = z.object({}).transform(() => undefined);
const ById = z.object({ id: z.string().max(100) });
const ByFolder = z.object({ path: z.string().max(4096) });

const INPUTS: { [Name in AdminName]: z.ZodType<AdminInput<Name>[0]> } = {
  overview: None,
  newCode: None,
  devices: None,
  revoke: ById,
  resetIdentity: None,
  trash: z.object({ limit: z.int().min(0) }),
  restore: ById,
  emptyTrash: None,
  lockedFolders: None,
  resetPin: z.object({ path: LibraryPath }),
  startCheck: None,
  listFolders: ByFolder,
  weighLibrary: ByFolder,
  chooseLibrary: ByFolder,
  showLibrary: None,
  setAutostart: z.object({ on: z.boolean() }),
  finishFirstRun: None,
};

export interface AdminAppOptions {
  api: AdminApi;
  /** `http://127.0.0.1:PORT`, the only name that the listener answers to. */
  origin: string;
  token: string;
  onError(error: unknown): void;
}

function isSame(given: string, wanted: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(wanted)];
  return a.length === b.length && timingSafeEqual(a, b);
}

const refusal = (status: number, code: string, message: string) => jsonReply({ code, message }, status);

export function createAdminApp({ api, origin, token, onError }: AdminAppOptions) {
  const app = new Hono<Pick<PairedEnv, "Bindings">>();

  // Host stops a site whose name was rebound to loopback; Origin stops a site that calls loopback outright.
  app.use(async (c, next) => {
    const isOurs =
      `http://${c.req.header("host")}` === origin && (c.req.header("origin") ?? origin) === origin;
    return isOurs ? next() : refusal(403, "foreign_origin", `Homeward's page answers only at ${origin}.`);
  });

  app.use("/api/*", async (c, next) => {
    if (isSame(c.req.header("authorization") ?? "", `Bearer ${token}`)) return next();
    return refusal(401, "wrong_token", "Run `homeward serve` to open the page.");
  });

  for (const [name, schema] of Object.entries<z.ZodType>(INPUTS)) {
    const handle = api[name as AdminName] as (input: unknown) => Promise<object | undefined>;
    app.post(`/api/${name}`, async (c) =>
      jsonReply((await handle(await readInput(c, schema, MAX_BODY_BYTES))) ?? {}),
    );
  }

  app.get("*", async (c) => (await pageFile(c.req.path)) ?? c.notFound());
  app.notFound(() => errorReply(new HomewardError("not_found", "There is nothing here.")));
  app.onError((error) => {
    if (!(error instanceof HomewardError)) onError(error);
    return errorReply(error);
  });
  return app;
}
