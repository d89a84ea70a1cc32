import { statSync } from "node:fs";
import { join } from "node:path";
import { expect, it, vi } from "vitest";
import { scratchFolder } from "../../../test/scratch";
import { nodeDisk } from "./node-disk";

const flushed = vi.hoisted(() => []);

vi.mock("node:fs", async (original) => {
  const fs = await original();
  const fsync = (fd, done) => {
    const { ino, size } = fs.fstatSync(fd);
    fs.fsync(fd, (error) => {
      flushed.push({ ino, size });
      done(error);
    });
  };
  return { ...fs, fsync, default: { ...fs, fsync } };
});

// The steps are taken on this thread, where their flushes can be seen.
vi.mock("../../thread", async () => {
  const { takeStep } = await import("./disk-steps");
  return {
    Thread: class {
      ask = takeStep;
    },
  };
});

// No test here can cut a real disk's power, so this shows that the port asks for what `MemoryDisk` models.
it.runIf(process.platform !== "win32").each([
  ["create", "new", (path) => nodeDisk.create({ path, bytes: Buffer.from("bytes"), mtimeMs: 1000 })],
  ["flushFile", "old", (path) => nodeDisk.flushFile(path)],
  ["flushFolder", "", (path) => nodeDisk.flushFolder(path)],
])("%s resolves only after the system has flushed", async (_, name, act) => {
  const path = join(scratchFolder({ old: "bytes" }), name);
  flushed.length = 0;
  await act(path);
  const { ino, size } = statSync(path);
  expect(flushed).toContainEqual({ ino, size });
});
