import { BLOB_STATUS, JSON_ROUTES, parse, Sha256, TransferId } from "@homeward/protocol";
import * as z from "zod";
import type { JsonHandlers, Library, LibraryRouteName } from "../../library";
import type { PairedApp } from "../context";
import { mountBinary, mountJson } from "../mount";
import { mountTransferRoutes } from "./transfers";

const TransferAddress = z.object({ id: TransferId });
const BlobAddress = z.object({ sha256: Sha256 });

function isLibraryRoute(name: string): name is LibraryRouteName {
  return name !== "status" && name !== "unpair";
}

function mountOne<Name extends LibraryRouteName>(app: PairedApp, handlers: JsonHandlers, name: Name): void {
  const hasId = JSON_ROUTES[name].path.includes(":id");
  mountJson(app, name, (input, c) =>
    handlers[name](c.var.caller, input, hasId ? parse(TransferAddress, c.req.param()).id : ""),
  );
}

/** Every route of a paired device but for status, unpairing and thumbnails. The rules are in the library. */
export function mountLibraryRoutes(app: PairedApp, { device }: Pick<Library, "device">): void {
  for (const name of Object.keys(JSON_ROUTES).filter(isLibraryRoute)) mountOne(app, device, name);
  mountBinary(app, "headBlob", async (c) => {
    const state = await device.headBlob(parse(BlobAddress, c.req.param()).sha256);
    return new Response(null, { status: BLOB_STATUS[state] });
  });
  mountTransferRoutes(app, device);
}
