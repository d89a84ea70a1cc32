import type { BackupApi, TransfersApi } from "../api";
import type { Runtime } from "../base";
import type { Link } from "../core";
import { onAbort } from "../lib/abort";
import { Alarm, coalesce } from "../lib/async";
import { throttle } from "../lib/throttle";
import { followFailures } from "./failures";
import { followNeedsYou } from "./needs-you";
import { Ongoing, SHOW_AFTER_MS } from "./ongoing";
import { followReminder } from "./reminder";
import type { Situation } from "./situation";
import { showSummary } from "./summary";

/** A run has ended once backup has been still for this long, so that a burst of photos is one run. */
const QUIET_MS = 8000;
/** Android drops updates that come faster. */
const UPDATE_GAP_MS = 1000;

/** Decides what is notified and when. The platform's notifier only shows what it is told. */
export function startNotices(runtime: Runtime, link: Link, backup: BackupApi, transfers: TransfersApi) {
  const { ports, settings, activity, spawn } = runtime;
  const isActive = () => activity.state.getState().active;
  const ongoing = new Ongoing(ports.notifier);
  const summarize = coalesce(() => showSummary(runtime));
  const quiet = new Alarm(ports.clock, () => spawn(summarize()));

  const review = throttle(runtime, UPDATE_GAP_MS, async () => {
    const situation: Situation = {
      now: ports.clock.now(),
      settings: settings.state.getState(),
      connection: link.state.getState(),
      backup: backup.state.getState(),
      transfers: transfers.state.getState(),
    };
    const followOngoing = async () => {
      // The service may be all that keeps the process awake, so the summary cannot wait for it to end.
      if (ongoing.isShown && situation.backup.phase !== "working") await summarize();
      if ((await ongoing.follow(situation, isActive())) && isActive()) ripe.ensure(SHOW_AFTER_MS);
    };
    for (const rule of [followNeedsYou, followFailures, followReminder, followOngoing]) {
      await rule(runtime, situation).catch((error) => ports.report(error));
    }
  });
  const ripe = new Alarm(ports.clock, review.soon);

  const reviewIfActive = () => isActive() && review.soon();
  for (const store of [link.state, link.status, transfers.state, settings.state])
    store.subscribe(reviewIfActive);
  backup.state.subscribe((status, before) => {
    if (!isActive()) return;
    review.soon();
    if (status.phase === "working") quiet.clear();
    else if (status.phase !== before.phase || status.synced !== before.synced) quiet.set(QUIET_MS);
  });
  onAbort(runtime.closing, () => {
    quiet.clear();
    ripe.clear();
    spawn(ongoing.end());
  });

  return {
    /** At the end of a background run, after which no timer can be counted on. */
    async flush(runEnded: boolean) {
      quiet.clear();
      if (runEnded) await summarize();
      await review.now();
    },
    async timeLimitReached() {
      ongoing.barred = true;
      await review.now();
    },
    appOpened() {
      ongoing.barred = false;
      review.soon();
    },
  };
}
