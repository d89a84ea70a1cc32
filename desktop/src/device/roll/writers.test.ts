import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, linkSync, openSync } from "node:fs";
import { join } from "node:path";
import { needs } from "@homeward/testkit/needs";
import { describe, expect, it, onTestFinished } from "vitest";
import { filesIn, scratchFolder } from "../../../test/scratch";
import { writersByLsof, writersInProc } from "./writers";

describe.each([
  ["/proc", writersInProc, { files: ["/proc/self/fdinfo"] }],
  ["lsof", writersByLsof, { programs: ["lsof"] }],
])("writers found through %s", (name, look, needed) => {
  it.runIf(needs(`writers through ${name}`, needed))("count under any name, and readers do not", async () => {
    const root = scratchFolder({ appended: "", updated: "", read: "", closed: "" });
    linkSync(join(root, "appended"), join(root, "linked"));
    const modes = { read: "r", appended: "a", updated: "r+" };
    const stdio = Object.entries(modes).map(([file, mode]) => openSync(join(root, file), mode));
    const program = spawn(process.execPath, ["-e", "setTimeout(() => {}, 60_000)"], { stdio });
    onTestFinished(() => void program.kill());
    for (const fd of stdio) closeSync(fd);
    function written() {
      const hasWriter = look();
      return filesIn(root).filter((file) => hasWriter(join(root, file)));
    }

    expect(written()).toEqual(["appended", "linked", "updated"]);
    program.kill();
    await once(program, "exit");
    expect(written()).toEqual([]);
  });
});
