import { setTimeout as sleep } from "node:timers/promises";
import type { AdminCall } from "../../admin/api";
import { reachCompanion } from "../../companion/reach";
import type { CheckResult } from "../../library/types";
import { countOf } from "../format";
import { fail, report } from "../output";
import { showProgress } from "../progress";

const POLL_MS = 200;

async function follow(call: AdminCall): Promise<CheckResult> {
  await call("startCheck");
  const started = Date.now();
  for (;;) {
    const { check } = await call("overview");
    if (check.kind === "done") return { checked: check.checked, damaged: check.damaged };
    if (check.kind === "failed") throw new Error(check.message);
    if (check.kind === "idle") throw new Error("The library was changed for another during the check.");
    const { checked: done, total } = check;
    const secondsLeft = done > 0 ? ((Date.now() - started) / 1000 / done) * (total - done) : null;
    showProgress({ label: "Checking", done, total, secondsLeft });
    await sleep(POLL_MS);
  }
}

export async function check(): Promise<void> {
  const { checked, damaged } = await reachCompanion({ running: follow });
  showProgress(null);
  report({ checked, damaged }, [
    ...damaged.map((path) => `Damaged: ${path}`),
    `Checked ${countOf(checked, "file")}: ${damaged.length || "none"} damaged.`,
  ]);
  if (damaged.length > 0)
    fail("A damaged file no longer counts as backed up. A phone that has it sends it again.");
}
