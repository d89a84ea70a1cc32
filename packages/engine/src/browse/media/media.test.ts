import { pairedEngine } from "@homeward/testkit";
import { describe, expect, it } from "vitest";
import { browsingPhone } from "../../../test/browsing";

const FOREVER = Number.POSITIVE_INFINITY;
const names = async (phone) => (await phone.grid()).map(({ filename }) => filename);
const takenAt = (time) => ({ facts: { takenAt: time, width: 4, height: 3, durationSec: null } });

describe("the grid", () => {
  it("merges both sides by day, newest first", async () => {
    const phone = await browsingPhone({ settings: { autoSync: false } });
    const { media } = phone.engine;
    phone.server.library.put("late.jpg", "1", takenAt("2025-12-30T23:04:00"));
    phone.server.library.put("east.jpg", "2", takenAt("2025-12-31T00:30:00+14:00"));
    phone.server.library.put("old.jpg", "3", takenAt("2019-01-01T12:00:00"));
    phone.photos.add({ name: "here.jpg", takenAt: "2025-12-30T12:00:00" });
    await phone.settle();

    expect(await names(phone)).toEqual(["east.jpg", "late.jpg", "here.jpg", "old.jpg"]);
    expect(await media.days()).toEqual([
      { day: "2025-12-31", count: 1 },
      { day: "2025-12-30", count: 2 },
      { day: "2019-01-01", count: 1 },
    ]);
    const middle = await media.page({ offset: 1, limit: 2 });
    expect(middle.map(({ location }) => location)).toEqual(["server", "device"]);
    expect(await media.get([...(await media.ids("2025-12-30")), "server:gone"])).toEqual(middle);
  });

  it("shows an asset as one tile with one id, at every moment from pending to synced", async () => {
    const phone = await browsingPhone();
    await phone.engine.transfers.pauseAll();
    phone.server.latencyMs = 400;
    phone.photos.add({ name: "IMG_1.HEIC", parts: [{ role: "motion", name: "IMG_1.MOV", bytes: "motion" }] });
    await phone.settle();
    const [{ id }] = await phone.grid();
    const states = new Set();
    const look = async () => {
      const grid = await phone.grid();
      expect(grid).toMatchObject([{ id }]);
      states.add(grid[0].syncState);
      return grid[0].parts.length === 2;
    };
    await look();
    await phone.engine.transfers.resumeAll();
    await phone.clock.until(look);
    expect([...states]).toEqual(["pending", "uploading", "synced"]);
    expect(await phone.grid()).toMatchObject([
      { location: "both", serverPath: expect.stringMatching(/IMG_1.HEIC$/) },
    ]);
  });

  it("marks what failed, and what has left this device", async () => {
    const phone = await browsingPhone();
    phone.photos.add({ name: "bad.jpg", unreadable: true, createdAt: 2e12 });
    const good = phone.photos.add({ name: "good.jpg" });
    await phone.settle();
    phone.photos.delete(good);
    await phone.settle();
    expect(await phone.grid()).toMatchObject([
      { location: "device", syncState: "failed" },
      { location: "server", syncState: "synced", localAssetId: null },
    ]);
  });

  it("shows a photo deleted from the computer as on this device only, until that is undone", async () => {
    const phone = await browsingPhone();
    phone.photos.add();
    await phone.settle();
    const { deleted, undo } = await phone.clock.finish(
      phone.engine.media.deleteFromServer(await phone.engine.media.ids()),
    );
    expect(deleted).toBe(1);
    expect(await phone.grid()).toMatchObject([
      { location: "device", syncState: "pending", serverPath: null },
    ]);
    await phone.clock.finish(undo());
    await phone.settle();
    expect(await phone.grid()).toMatchObject([{ location: "both", syncState: "synced" }]);
  });

  it("raises its revision for a change on the computer, and asks for nothing while there is none", async () => {
    const phone = await browsingPhone();
    const before = phone.engine.revisions.getState();
    const asked = phone.server.requests("listMedia").length;
    await phone.settle();
    expect([phone.engine.revisions.getState().media, phone.server.requests("listMedia").length]).toEqual([
      before.media,
      asked,
    ]);
    phone.put("a.jpg");
    await phone.settle();
    expect(phone.engine.revisions.getState().media).toBeGreaterThan(before.media);
    expect(phone.engine.revisions.getState().files).toBeGreaterThan(before.files);
  });

  it("keeps the cached grid whole until a new epoch's listing is, across a restart", async () => {
    const phone = await browsingPhone();
    const { library } = phone.server;
    phone.put("old.jpg");
    await phone.settle();
    library.rebuild({ empty: true });
    for (let index = 0; index < 1100; index++) library.put(`New/${index}.jpg`, String(index));
    const isSecondPage = ({ input }) => Number(input.since) > 1000;
    const mend = phone.server.inject({
      route: "listMedia",
      when: isSecondPage,
      effect: "busy",
      times: FOREVER,
    });
    await phone.settle();
    await phone.reopen();
    expect(await names(phone)).toEqual(["old.jpg"]);
    mend();
    await phone.settle();
    expect(await phone.engine.media.ids()).toHaveLength(1100);
  });

  it("copies no listing for a command", async () => {
    const phone = await pairedEngine({ mirrorsMedia: false });
    phone.photos.add();
    await phone.runOnce();
    await phone.close();
    expect(phone.server.requests("listMedia")).toEqual([]);
  });
});

describe("with 60,000 items", () => {
  it("shows the cached grid offline, from indexes alone, and rescans without reading a file", async () => {
    const phone = await browsingPhone({ settings: { autoSync: false } });
    const { sql } = phone.ports;
    for (let index = 0; index < 30_000; index++) {
      phone.server.library.put(`Photos/${index % 100}/${index}.jpg`, String(index), {
        modifiedAt: new Date(1.5e12 + index * 7.2e6).toISOString(),
      });
      phone.photos.add({ createdAt: 1.5e12 + index * 7.2e6 + 3.6e6 });
    }
    await phone.settle();
    await phone.goOffline();
    await phone.engine.media.days();
    const { media, backup } = await phone.restart();

    const { execute } = sql;
    const statements = [];
    sql.execute = (...query) => {
      statements.push(query);
      return execute(...query);
    };
    const days = await media.days();
    const last = await media.page({ offset: 59_998, limit: 120 });
    sql.execute = execute;
    expect(days.reduce((sum, { count }) => sum + count, 0)).toBe(60_000);
    expect(last).toMatchObject([{ location: "device" }, { filename: "0.jpg" }]);

    const plans = await Promise.all(
      statements.map(([text, values]) => execute(`EXPLAIN QUERY PLAN ${text}`, values)),
    );
    const scans = plans.flat().filter(({ detail }) => /^SCAN (remote|asset|parts)/.test(detail));
    expect(scans.filter(({ detail }) => !/COVERING INDEX \w+InOrder/.test(detail))).toEqual([]);

    await phone.clock.finish(backup.scan());
    expect(phone.files.readCount).toBe(0);
  });
});
