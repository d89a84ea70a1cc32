import { MAX_SEALED_CHUNK_BYTES, parse, Sha256, sealFrame, ThumbnailRequest } from "@homeward/protocol";
import type { Thumbnails } from "../../library/thumbnails";
import { readBody } from "../body";
import type { PairedApp } from "../context";
import { jsonReply, mountBinary, readInput, sealedReply } from "../mount";

export function mountThumbnailRoutes(app: PairedApp, thumbnails: Thumbnails): void {
  mountBinary(app, "thumbnails", async (c) => {
    const { hashes, size } = await readInput(c, ThumbnailRequest);
    return sealedReply(c, await sealFrame(c.var.sealer, await thumbnails.get(c.var.caller, hashes, size)));
  });

  mountBinary(app, "putPoster", async (c) => {
    const sha256 = parse(Sha256, c.req.param("sha256"));
    const jpeg = await c.var.sealer.open(0, await readBody(c, MAX_SEALED_CHUNK_BYTES));
    await thumbnails.putPoster(c.var.caller, sha256, jpeg);
    return jsonReply({});
  });
}
