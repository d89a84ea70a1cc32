import { hashOf } from "@homeward/testkit";
import { describe, expect, test, vi } from "vitest";
import { chunksOf, HOUR, MINUTE, newPhone, SECOND } from "../../test/phone";

async function started(options?) {
  const phone = await newPhone(options);
  phone.engine.start();
  await phone.clock.advance(SECOND);
  return phone;
}

/** Skips ahead with the app closed, then opens it. */
async function reopen(phone, afterMs = 0) {
  await phone.restart();
  await phone.clock.advance(afterMs);
  phone.engine.start();
  await phone.clock.advance(20 * SECOND);
}

const summaries = ({ notifier }) =>
  notifier.history.filter(({ id }) => id === "summary").map(({ notice }) => notice.count);

describe("the summary", () => {
  test("a burst of photos is one run, and a Live Photo one item", async () => {
    const phone = await started();
    phone.photos.add({ name: "a.heic", parts: [{ role: "motion", name: "a.mov", bytes: "motion" }] });
    for (let shot = 0; shot < 23; shot++) {
      await phone.clock.advance(3 * SECOND);
      phone.photos.add();
    }
    await phone.clock.advance(MINUTE);
    expect(summaries(phone)).toEqual([24]);
  });

  test("nothing new, or only duplicates, says nothing", async () => {
    const phone = await started();
    phone.server.library.put("Old/a.jpg", "known");
    phone.photos.add({ bytes: "known" });
    await phone.clock.advance(MINUTE);
    await phone.runOnce();
    expect([phone.status().synced, phone.notifier.history]).toEqual([1, []]);
  });

  test("a killed run is counted in the next summary, once, even if its last reply never came", async () => {
    const phone = await started();
    phone.photos.addMany(2);
    await phone.clock.advance(SECOND);
    phone.server.inject({ route: "uploadBatch", effect: "dropReply" });
    phone.photos.add({ bytes: "last" });
    await phone.clock.until(() => phone.server.library.stateOf(hashOf("last")) === "held");
    await phone.restart();
    expect(summaries(phone)).toEqual([]);
    phone.photos.add();
    await phone.runOnce();
    await phone.runOnce();
    expect(summaries(phone)).toEqual([4]);
  });
});

describe("failures", () => {
  test("S6: 500 failures are one notification, sounded once through retries and restarts, gone on recovery", async () => {
    const phone = await started();
    const mend = phone.server.inject({ route: "uploadBatch", effect: "corrupt", times: Infinity });
    phone.photos.addMany(499);
    const unreadable = phone.photos.add({ unreadable: true });
    await phone.clock.advance(7 * MINUTE);
    await reopen(phone);
    await phone.call(phone.engine.notices.act("retry"));
    await phone.clock.advance(10 * SECOND);
    expect(phone.notifier.shown()).toEqual([{ kind: "failures", count: 500, cause: "chunk_corrupt" }]);
    expect(phone.notifier.sounded()).toBe(1);

    mend();
    phone.photos.delete(unreadable);
    await phone.call(phone.engine.notices.act("retry"));
    await phone.clock.advance(20 * SECOND);
    expect(phone.notifier.shown()).toEqual([{ kind: "summary", count: 499 }]);
  });

  test("Retry works from a cold start", async () => {
    const phone = await newPhone();
    phone.server.inject({ route: "uploadBatch", effect: "internal" });
    phone.photos.add();
    await phone.runOnce();
    expect(phone.notifier.shown("failures")).toHaveLength(1);
    await phone.restart();
    await phone.call(phone.engine.notices.act("retry"));
    expect(phone.notifier.shown()).toEqual([{ kind: "summary", count: 1 }]);
  });
});

describe("needs you", () => {
  const toggle = (target, key, value) => {
    const before = target[key];
    target[key] = value;
    return () => Object.assign(target, { [key]: before });
  };
  test.each([
    ["identity_changed", ({ server }) => server.changeFingerprint()],
    ["device_removed", ({ server }) => toggle(server.trust, "devices", new Map())],
    ["drive_missing", ({ server }) => toggle(server, "driveMissing", true)],
    ["disk_full", ({ server }) => toggle(server.library, "freeBytes", 0)],
    [
      "photo_access_denied",
      ({ photos }) => {
        photos.setAccess("denied");
        return () => photos.setAccess("full");
      },
    ],
  ])("%s is told once, through a trip away and a restart, until it is mended", async (cause, breakIt) => {
    const phone = await started();
    const mend = breakIt(phone);
    phone.photos.add();
    await phone.clock.advance(5 * MINUTE);
    phone.network.setLocal(false);
    await reopen(phone);
    phone.network.setLocal(true);
    await reopen(phone);
    expect([phone.notifier.shown(), phone.notifier.sounded()]).toEqual([[{ kind: "needsYou", cause }], 1]);
    mend();
    await phone.clock.advance(MINUTE);
    expect(phone.notifier.shown()).toEqual([{ kind: "summary", count: 1 }]);
  });

  test("being away from home says nothing", async () => {
    const phone = await started();
    phone.server.offline = true;
    phone.photos.add();
    await phone.clock.advance(HOUR);
    expect(phone.notifier.history).toEqual([]);
  });
});

describe("the reminder", () => {
  test("S7: it fires once, three days after backup last could run, with the app never waking", async () => {
    const phone = await started();
    await reopen(phone, 48 * HOUR);
    await phone.restart();
    await phone.clock.advance(71 * HOUR);
    expect(phone.notifier.history).toEqual([]);
    await phone.clock.advance(2 * HOUR);
    expect(phone.notifier.shown()).toEqual([{ kind: "reminder" }]);

    phone.server.offline = true;
    await reopen(phone);
    await reopen(phone, 100 * HOUR);
    expect(phone.notifier.sounded()).toBe(1);
    phone.server.offline = false;
    await phone.clock.advance(MINUTE);
    expect([phone.notifier.shown(), phone.notifier.scheduled.size]).toEqual([[], 1]);
  });

  test("opening the app away from home does not put it off, and it ends with auto-sync or Forget", async () => {
    const phone = await started();
    const dueAt = () => phone.notifier.scheduled.get("reminder")?.at;
    const first = dueAt();
    phone.server.offline = true;
    await reopen(phone, 24 * HOUR);
    expect(dueAt()).toBe(first);
    await phone.engine.settings.update({ autoSync: false });
    await phone.clock.advance(2 * SECOND);
    expect(dueAt()).toBeUndefined();
    await phone.engine.settings.update({ autoSync: true });
    await phone.clock.advance(2 * SECOND);
    expect(dueAt()).toBeGreaterThan(first);
    await phone.call(phone.engine.trust.forget());
    await phone.clock.advance(2 * SECOND);
    expect(dueAt()).toBeUndefined();
  });
});

describe("progress", () => {
  test.each([
    ["finish", () => {}, 20 * SECOND],
    ["Pause", (phone) => phone.call(phone.engine.notices.act("pause")), 0],
    ["lost Wi-Fi", (phone) => phone.network.setLocal(false), 1.5 * SECOND],
    ["the system's time limit", (phone) => phone.call(phone.engine.notices.act("timeLimit")), 0],
    ["closing", (phone) => phone.close(), 0],
  ])("it is quiet, counts items, and ends on %s", async (_, end, withinMs) => {
    const phone = await started();
    phone.server.latencyMs = ({ route }) => (route === "putChunk" ? 5 * SECOND : 0);
    phone.photos.add({ bytes: chunksOf(3), createdAt: 1 });
    phone.photos.add({ bytes: chunksOf(2, 1), createdAt: 2 });
    await phone.clock.until(() => phone.notifier.shown("progress")[0]?.done === 1);
    expect([phone.notifier.shown(), phone.notifier.sounded()]).toEqual([
      [{ kind: "progress", done: 1, total: 2 }],
      0,
    ]);
    await end(phone);
    await phone.clock.advance(withinMs);
    expect(phone.notifier.shown("progress")).toEqual([]);
  });

  test("it outlasts a short silence of the computer, and not a long one", async () => {
    const phone = await started();
    phone.server.latencyMs = ({ route }) => (route === "putChunk" ? 50 * SECOND : 0);
    phone.photos.add({ bytes: chunksOf(3) });
    await phone.clock.until(() => phone.notifier.shown("progress").length === 1);
    const dismiss = vi.spyOn(phone.notifier, "dismiss");

    const answerAgain = phone.server.inject({ effect: "drop", times: Infinity });
    await phone.clock.advance(30 * SECOND);
    expect(phone.connection().reason).toBe("unreachable");
    answerAgain();
    await phone.clock.advance(20 * SECOND);
    expect(phone.status().phase).toBe("working");
    expect(dismiss).not.toHaveBeenCalledWith("progress");

    phone.server.inject({ effect: "drop", times: Infinity });
    await phone.clock.advance(1.5 * MINUTE);
    expect(phone.notifier.shown("progress")).toEqual([]);
  });
});

test("off means no summary, failure or reminder, now or later, and backup goes on", async () => {
  const phone = await started({ settings: { notifications: false } });
  phone.photos.add();
  const unreadable = phone.photos.add({ unreadable: true });
  await phone.clock.advance(MINUTE);
  expect([phone.status().synced, phone.notifier.history, phone.notifier.scheduled.size]).toEqual([1, [], 0]);
  phone.photos.delete(unreadable);
  await phone.clock.advance(SECOND);
  await phone.engine.settings.update({ notifications: true });
  await phone.runOnce();
  expect(phone.notifier.history).toEqual([]);
});
