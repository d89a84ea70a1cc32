import { i18n } from "@/i18n";
import { codeText } from "@/i18n/errors";
import { describeBackup } from "./describe-backup";

const ALL_SYNCED = {
  phase: "done",
  reason: null,
  access: "full",
  total: 10,
  synced: 10,
  left: 0,
  failed: 0,
  failureCause: null,
  inCloud: 0,
  deleted: 0,
};
const ASLEEP = { status: "offline", reason: "unreachable" };

const summary = (status, connection = { status: "online" }) =>
  describeBackup({ ...ALL_SYNCED, ...status }, connection, i18n.getFixedT("en", "backup"));

it("says all is backed up when it is, also away from home", () => {
  expect(summary({})).toMatchObject({ title: "All backed up", tone: "success" });
  expect(summary({}, ASLEEP)).toMatchObject({ title: "All backed up", word: "Offline" });
});

it.each([
  [{ synced: 9, left: 1, phase: "working" }, "Backing up 1 item"],
  [{ synced: 7, failed: 3, failureCause: "hash_mismatch" }, "3 items aren’t backed up"],
  [{ synced: 8, inCloud: 2, phase: "waiting", reason: "only_in_cloud" }, "2 items are waiting"],
  [{ synced: 9, deleted: 1 }, "Backed up, except skipped items"],
  [{ access: "limited" }, "Selected photos backed up"],
  [{ total: 0, synced: 0 }, "Nothing to back up yet"],
  [{ phase: "scanning" }, "Checking for new photos"],
  [{ phase: "waiting", reason: "internal" }, "Backup has stopped"],
])("does not say so for %j", (status, title) => {
  expect(summary(status).title).toBe(title);
  expect(summary(status, ASLEEP).title).not.toBe("All backed up");
});

it.each([
  ["no_wifi", { status: "offline", reason: "no_wifi" }, undefined],
  ["unreachable", ASLEEP, "reconnect"],
  ["drive_missing", { status: "offline", reason: "drive_missing" }, "reconnect"],
  ["disk_full", undefined, undefined],
  ["photo_access_denied", undefined, "openSettings"],
  ["identity_changed", { status: "untrusted", reason: "identity_changed" }, "review"],
])("names %s as the reason for waiting", (reason, connection, action) => {
  expect(summary({ phase: "waiting", reason, synced: 6, left: 4 }, connection)).toMatchObject({
    detail: codeText(reason),
    action,
  });
});

it("offers the way to go on when backup is paused or off", () => {
  expect(summary({ phase: "paused", synced: 6, left: 4 }).action).toBe("resume");
  expect(summary({ phase: "off", synced: 6, left: 4 }).action).toBe("backUpNow");
  expect(summary({ phase: "off", total: 0, synced: 0 }).action).toBe("chooseAlbums");
});
