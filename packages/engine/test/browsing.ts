import { hashOf, seededBytes } from "@homeward/testkit";
import { expect } from "vitest";
import { newPhone } from "./phone";

export const MB = 1_000_000;
export const PIN = "1234";

/** A started phone, with shorthands for browsing. */
export async function browsingPhone(options = {}) {
  const phone = await newPhone(options);
  const { clock, server, files } = phone;
  phone.engine.start();

  const helpers = {
    /** Long enough for a status, and for what follows from it. */
    settle: () => clock.advance(10_000),
    /** Puts a file on the computer. */
    put(path, content = path) {
      const bytes =
        typeof content === "number" ? seededBytes(content, path) : new TextEncoder().encode(content);
      return {
        path,
        sha256: server.library.put(path, bytes),
        sizeBytes: bytes.length,
        modifiedAt: clock.now(),
      };
    },
    open: (file, openOptions) => clock.finish(phone.engine.downloads.open(file, openOptions)),
    load: ({ sha256 }, size = "thumbnail") => clock.finish(phone.engine.pictures.load(sha256, size)),
    list: (path, after) => clock.finish(phone.engine.files.list(path, after)),
    /** Opens and closes it. */
    async view(file) {
      const lease = await helpers.open(file);
      lease.release();
      await clock.advance();
      return lease.uri;
    },
    async see(file, size) {
      const lease = await helpers.load(file, size);
      lease?.release();
      return lease?.uri ?? null;
    },
    textOf: (uri) => new TextDecoder().decode(files.get(uri)),
    /** Where that content is on the phone's disk. */
    async whereIs({ sha256 }) {
      const holds = (folder) => files.under(folder).some((uri) => hashOf(files.get(uri)) === sha256);
      return holds("/data/kept") ? "kept" : holds("/cache") ? "cache" : null;
    },
    keptPaths: async () => (await phone.engine.downloads.kept()).map(({ path }) => path),
    grid: () => phone.engine.media.page({ offset: 0, limit: 1000 }),
    downloads: () => server.requests("downloadBatch", "openTransfer").length,
    /** The cache's size, which must be what is on disk. */
    cacheBytes() {
      const { bytes } = phone.engine.cache.state.getState();
      expect(bytes).toBe(files.sizeOf("/cache"));
      return bytes;
    },
    async goOffline() {
      server.offline = true;
      await clock.until(() => phone.engine.trust.state.getState().status === "offline");
    },
    async reopen() {
      (await phone.restart()).start();
      await clock.advance();
    },
  };
  await helpers.settle();
  return Object.assign(phone, helpers);
}

/** Ports for one life of an engine. Once it has died, nothing that it does reaches the disk or the database. */
export function mortal(ports) {
  let stepsLeft = Number.POSITIVE_INFINITY;
  const guard = (port, names) => ({
    ...port,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...args) => (stepsLeft-- > 0 ? port[name](...args) : new Promise(() => {})),
      ]),
    ),
  });
  const changes = ["makeFolder", "write", "copy", "place", "remove", "openWrite"];
  const after = (ms, run) => ports.clock.after(ms, () => stepsLeft > 0 && run());
  return {
    ports: {
      ...ports,
      files: guard(ports.files, changes),
      sql: guard(ports.sql, ["execute"]),
      clock: { now: ports.clock.now, after },
    },
    dieAfter(steps) {
      stepsLeft = steps;
    },
    /** It dies within `ms` at the latest. */
    async bury(ms) {
      await ports.clock.advance(ms);
      stepsLeft = 0;
      await ports.sql.execute("ROLLBACK", []).catch(() => {});
    },
  };
}
