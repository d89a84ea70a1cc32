import type { IncomingMessage } from "node:http";
import {
  DownloadBatch,
  MAX_SEALED_CHUNK_BYTES,
  MAX_SEALED_FRAME_BYTES,
  openFrame,
  parse,
  sealFrame,
  TransferId,
  Upload,
} from "@homeward/protocol";
import * as z from "zod";
import { discard } from "../../buffers";
import type { DeviceApi } from "../../library";
import { readBody } from "../body";
import type { PairedApp, PairedContext } from "../context";
import { jsonReply, mountBinary, readInput, sealedReply } from "../mount";
import { BodySlots } from "./body-slots";

const ChunkAddress = z.object({
  id: TransferId,
  index: z
    .string()
    .regex(/^\d{1,15}$/, "expected a chunk number")
    .transform(Number),
});

/** Chunks and batches, in both directions. */
export function mountTransferRoutes(app: PairedApp, device: DeviceApi): void {
  const arriving = new BodySlots();
  const leaving = new BodySlots();
  const writers = new Map<string, IncomingMessage | undefined>();

  /** A chunk is sent again because its first connection went silent, so that one gives way. */
  async function displacing(c: PairedContext, answer: () => Promise<Response>): Promise<Response> {
    const chunk = c.var.caller.deviceId + c.req.path;
    const incoming = c.env?.incoming;
    const stale = writers.get(chunk);
    if (stale && !stale.complete) stale.destroy();
    writers.set(chunk, incoming);
    try {
      return await arriving.run(c, answer);
    } finally {
      if (writers.get(chunk) === incoming) writers.delete(chunk);
    }
  }

  mountBinary(app, "putChunk", async (c) => {
    const { id, index } = parse(ChunkAddress, c.req.param());
    return displacing(c, async () => {
      const sealed = await readBody(c, MAX_SEALED_CHUNK_BYTES);
      const bytes = await c.var.sealer.open(index, sealed);
      discard(sealed);
      await device.putChunk(c.var.caller, id, index, bytes);
      discard(bytes);
      return jsonReply({});
    });
  });

  mountBinary(app, "getChunk", async (c) => {
    const { id, index } = parse(ChunkAddress, c.req.param());
    return leaving.run(c, async () => {
      const bytes = await device.getChunk(c.var.caller, id, index);
      return sealedReply(c, await c.var.sealer.seal(index, bytes), [bytes]);
    });
  });

  mountBinary(app, "uploadBatch", async (c) =>
    arriving.run(c, async () => {
      const sealed = await readBody(c, MAX_SEALED_FRAME_BYTES);
      const files = await openFrame(c.var.sealer, Upload, sealed);
      discard(sealed);
      const results = await device.uploadBatch(c.var.caller, files);
      // The files are views into one frame.
      if (files[0]) discard(files[0].bytes);
      return jsonReply({ results });
    }),
  );

  mountBinary(app, "downloadBatch", async (c) => {
    const { files } = await readInput(c, DownloadBatch);
    return leaving.run(c, async () => {
      const items = await device.downloadBatch(c.var.caller, files);
      return sealedReply(
        c,
        await sealFrame(c.var.sealer, items),
        items.map(({ bytes }) => bytes),
      );
    });
  });
}
