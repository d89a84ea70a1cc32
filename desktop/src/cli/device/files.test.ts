import { existsSync, mkdirSync, statSync, symlinkSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { withNodeEngine } from "@homeward/desktop/device/open-engine";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { paired } from "../../../test/command";
import { contentsOf, filesIn, readTree, scratchFolder, writeTree } from "../../../test/scratch";
import { planDownload } from "./download-plan";

describe("put and get", () => {
  it("carry a tree with its hidden files, empty folders and dates, and skip it the second time", async () => {
    const { device, library } = await paired();
    const tree = { "docs/.hidden": "h", "docs/a/b.txt": "b", "docs/a/twin.txt": "b", "docs/empty.txt": "" };
    const source = scratchFolder(tree);
    const date = new Date("2001-02-03T04:05:06Z");
    utimesSync(join(source, "docs/a/b.txt"), date, date);
    mkdirSync(join(source, "docs/no/files"), { recursive: true });
    symlinkSync(source, join(source, "docs/loop"));

    const first = await device.start(["put", ".", "--to", "/Work/2001/"], { cwd: join(source, "docs") })
      .ended;
    expect(first).toMatchObject({
      status: 0,
      json: { uploaded: 4, skipped: 0, failed: 0 },
      stderr: expect.stringContaining("loop"),
    });
    expect(await device.ok("put", join(source, "docs/"), "--to", "Work/2001")).toEqual({
      uploaded: 0,
      skipped: 4,
      failed: 0,
    });
    expect(readTree(join(library, "Work/2001"))).toEqual(tree);

    const target = join(scratchFolder(), "new");
    expect(await device.ok("get", "./Work/2001/docs/", target)).toEqual({
      downloaded: 4,
      skipped: 0,
      failed: 0,
    });
    expect(await device.ok("get", "Work/2001/docs", target)).toEqual({
      downloaded: 0,
      skipped: 4,
      failed: 0,
    });
    expect([readTree(target), existsSync(join(target, "docs/no/files"))]).toEqual([tree, true]);
    expect(statSync(join(target, "docs/a/b.txt")).mtime).toEqual(date);
  });

  it("overwrite nothing: a clash keeps both, and --replace moves the old one to the trash", async () => {
    const { companion, device, library } = await paired();
    const [one, two, three] = ["1", "2", "3"].map((content) =>
      join(scratchFolder({ "a.txt": content }), "a.txt"),
    );
    await device.ok("put", one);
    expect(await device.run("put", two, "no-such-file")).toMatchObject({
      status: 1,
      json: { uploaded: 1, failed: 1 },
      stderr: expect.stringContaining("no-such-file"),
    });
    await device.ok("put", three, "--replace");
    expect(readTree(library)).toEqual({ "a.txt": "3", "a (2).txt": "2" });
    expect((await companion.admin("trash", { limit: 9 })).items).toHaveLength(1);

    const target = scratchFolder({ "a.txt": "mine" });
    await device.ok("get", "a.txt", target);
    expect(await device.ok("get", "a.txt", target)).toMatchObject({ skipped: 1 });
    expect(readTree(target)).toEqual({ "a.txt": "mine", "a (2).txt": "3" });
  });

  it("D5, D6: every content survives its name, also with --replace", async () => {
    const { device, library } = await paired();
    const names = [
      "a.txt",
      "A.txt",
      "a (2).txt",
      "caf\u00e9",
      "cafe\u0301",
      "Dir/x",
      "dir/x",
      "con.air.txt",
      "a:b.jpg",
      "a_b.jpg",
      "x.",
      "100%#?.jpg",
      "🌅.png",
      "漢".repeat(85),
      "-n",
      ".homeward/x",
      "line\nbreak",
    ];
    const source = scratchFolder(
      Object.fromEntries(names.map((name, index) => [`t/${name}`, `content ${index}`])),
    );
    const sent = contentsOf(source);
    expect(await device.ok("put", join(source, "t"), "--replace")).toMatchObject({ uploaded: sent.length });
    expect(await device.ok("put", join(source, "t"), "--replace")).toMatchObject({ skipped: sent.length });
    const target = scratchFolder();
    await device.ok("get", "/", target);
    expect([contentsOf(library), contentsOf(target)]).toEqual([sent, sent]);
  });

  it("get does not follow a link out of its target", async () => {
    const { device } = await paired();
    await device.ok("put", join(scratchFolder({ "t/sub/a": "a", "t/b": "b" }), "t"));
    const [target, outside] = [scratchFolder({ "t/mine": "m" }), scratchFolder()];
    symlinkSync(outside, join(target, "t/sub"));
    symlinkSync(join(outside, "b"), join(target, "t/b"));
    expect(await device.run("get", "t", target)).toMatchObject({
      status: 1,
      json: { downloaded: 1, failed: 1 },
    });
    expect(filesIn(outside)).toEqual([]);
  });

  it("get stays inside its target whatever the listing says, and ends on an endless one", async () => {
    const around = scratchFolder();
    const folder = (name) => ({ path: name, name, isFolder: true, modifiedAt: "2020-01-01T00:00:00Z" });
    async function* pages(path) {
      yield path === "x" ? [folder("x")] : [];
    }
    const plan = await planDownload(
      { pages },
      ["..", "../out", "/abs", "..\\out", "x"].map(folder),
      join(around, "target"),
      { queue: async () => {}, signal: new AbortController().signal },
    );
    expect(plan.madeFolders.filter(({ path }) => !path.startsWith(join(around, "target/")))).toEqual([]);
    expect(plan.failures.map(({ code }) => code)).toEqual(["invalid_path"]);
  });
});

describe("ls, mkdir, mv and rm", () => {
  it("organise the library", async () => {
    const { device, library } = await paired();
    await device.ok("put", join(scratchFolder({ "a.txt": "a" }), "a.txt"));
    await device.ok("mkdir", "/Docs/Tax/");
    await device.ok("mv", "a.txt", "docs");
    await device.ok("mv", "Docs/a.txt", "Docs/Tax/b.txt");
    await device.ok("mv", "Docs/Tax/b.txt", "Docs/Tax/B.txt");
    await device.ok("mv", "Docs", "docs");
    expect(filesIn(library)).toEqual(["docs/Tax/B.txt"]);
    expect((await device.ok("ls", "docs/Tax/B.txt")).entries).toMatchObject([
      { path: "docs/Tax/B.txt", isFolder: false, sizeBytes: 1 },
    ]);
    await device.ok("mv", "docs/Tax", "/");
    await device.ok("rm", "docs");
    expect(await device.names(".")).toEqual(["Tax"]);
  });

  it("refuse what cannot be done, and change nothing", async () => {
    const { device, library } = await paired();
    const tree = { "A/B/x": "x", "A/y": "y", "A/z": "z" };
    await device.ok("put", join(scratchFolder(tree), "A"));
    const refusals = [
      [["mkdir", "a"], "name_taken"],
      [["mkdir", "New/a:b/c"], "invalid_name"],
      [["mv", "A", "A/B"], "invalid_move"],
      [["mv", "A/y", "A/z"], "name_taken"],
      [["mv", "A/y", "Missing/"], "not_found"],
      [["rm", "/"], "invalid_path"],
      [["rm", "missing"], "not_found"],
      [["ls", ".homeward"], "invalid_path"],
      [["get", "missing", "out"], "not_found"],
      [["put", ".", "--to", "A/y"], "name_taken"],
    ];
    for (const [args, code] of refusals) {
      const { status, json } = await device.run(...args);
      expect([args, status, json.error?.code]).toEqual([args, 1, code]);
    }
    expect([readTree(library), await device.names()]).toEqual([tree, ["A"]]);
  });

  it("print control characters as text, work on when nobody reads, and fail when output is lost", async () => {
    const { device, library } = await paired();
    const { stderr } = await device.run("put", "evil\x1b[2J\nname");
    expect(stderr).toContain("evil\\u001b[2J\\u000aname");

    const source = scratchFolder({ a: "a" });
    symlinkSync("a", join(source, "link"));
    await device.start(["put", source], { through: ["sh", "-c", '"$@" 2>&1 | true', "sh"] }).ended;
    expect(contentsOf(library)).toEqual(["a"]);
    const readOnly = ["sh", "-c", '"$@" 1<"$0"', join(source, "a")];
    expect(await device.start(["ls"], { through: readOnly }).ended).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("Cannot write"),
    });
  });
});

describe("a locked folder", () => {
  it("asks for its PIN, wherever it is met", async () => {
    const { device, library } = await paired();
    const source = scratchFolder({ "t/open.txt": "open", "t/Private/secret.txt": "secret" });
    await device.ok("put", join(source, "t"));
    vi.stubEnv("HOMEWARD_HOME", device.home);
    onTestFinished(() => void vi.unstubAllEnvs());
    await withNodeEngine({ report: vi.fn() }, (engine) => engine.locks.setPin("t/Private", "1234"));
    const withPin = (input, ...args) => device.start(args, { input }).ended;

    const refused = await withPin("0000\n", "ls", "t/Private");
    expect(refused).toMatchObject({ status: 1, json: { error: { code: "wrong_pin" } } });
    expect(refused.stdout).not.toContain("secret");
    expect((await withPin("12\n0000\n1234\n", "ls", "t/Private")).json.entries).toMatchObject([
      { name: "secret.txt" },
    ]);

    const target = scratchFolder();
    expect(await withPin("", "get", "t", target)).toMatchObject({
      status: 1,
      json: { downloaded: 1, failed: 1 },
    });
    expect(await withPin("1234\n", "get", "t", target)).toMatchObject({
      status: 0,
      json: { downloaded: 1, skipped: 1 },
    });

    writeTree(source, { "t/Private/more.txt": "more" });
    expect(await withPin("", "put", join(source, "t"))).toMatchObject({
      status: 1,
      json: { uploaded: 0, failed: 2 },
    });
    expect(await withPin("1234\n", "put", join(source, "t"))).toMatchObject({
      status: 0,
      json: { uploaded: 1, skipped: 2 },
    });
    expect((await withPin("", "rm", "t")).json.error.code).toBe("folder_locked");
    expect(contentsOf(library)).toEqual(["more", "open", "secret"]);
    expect((await withPin("0000\n".repeat(6), "ls", "t/Private")).json.error.code).toBe("too_many_pins");
  });
});
