import { type ErrorCode, HomewardError } from "@homeward/protocol";
import { sql } from "kysely";
import type { Runtime } from "../base";
import { indexed } from "../database/core-schema";
import { Alarm, coalesce, sleep } from "../lib/async";
import type { PhotoAccess } from "../ports";
import type { BackupQueue } from "../transfers/queue";
import type { Connection } from "../trust/connection";
import { reasonOf } from "../trust/reasons";
import { hashAssets } from "./hasher";
import type { Holdings } from "./holdings";
import { type Backlog, dropObsolete, isFarAhead, queueMissing } from "./planner";
import { CONFIGURED, listAlbums, scanAlbums } from "./scanner";

/** Change events come in bursts. */
const SETTLE_MS = 300;
const RESCAN_MS = 15 * 60_000;
const PLENTY_OF_JOBS = 32;
const REST_MS = 50;
const REPLAN_AFTER_ERROR_MS = 5000;

/** Scans, hashes, asks and queues, whenever backup is wanted and something has changed. */
export class BackupWorker {
  /** Called when any of the fields below, or what is stored, has changed. */
  onChange = () => {};
  onScanned = () => {};
  access: PhotoAccess = "full";
  configured = false;
  hasAlbums = false;
  scanning = true;
  scanError: ErrorCode | null = null;
  /** "Back up now" with auto-sync off. It lasts until nothing is left. */
  requested = false;
  isHashing = false;
  readonly hashedSoFar = { assets: 0, bytes: 0 };

  private backlog: Backlog = { jobs: 0, ready: 0, bytes: 0 };
  private scanIsDue = false;
  private shift = new AbortController();
  private readonly rescan: Alarm;
  private readonly retry: Alarm;

  constructor(
    private readonly runtime: Runtime,
    private readonly connection: Connection,
    private readonly holdings: Holdings,
    private readonly queue: BackupQueue,
  ) {
    const { ports, activity, settings } = runtime;
    this.rescan = new Alarm(ports.clock, () => activity.work(this.scan()));
    this.retry = new Alarm(ports.clock, () => this.kick());
    this.shift.abort();
    holdings.onChange = () => this.kick();
    queue.onChange(() => this.kick());

    let unsubscribe = () => {};
    activity.state.subscribe(({ active }) => {
      unsubscribe();
      this.rescan.clear();
      this.scanIsDue = false;
      if (active) unsubscribe = ports.photos.subscribe(() => this.scanSoon());
      this.reconsider();
    });
    connection.state.subscribe((state, before) => {
      if (reasonOf(state) === reasonOf(before) && state.status === before.status) return;
      if (state.status === "online" && before.status !== "connecting") this.scanSoon();
      if (state.status === "online") activity.work(this.lookAtCloudAgain());
      this.reconsider();
    });
    settings.state.subscribe((now, before) => {
      if (now.fetchCloudOriginals && !before.fetchCloudOriginals) activity.work(this.lookAtCloudAgain());
      if (before.autoSync && !now.autoSync) activity.work(this.stopAutomaticJobs());
      if (now.autoSync !== before.autoSync || now.paused !== before.paused) this.reconsider();
    });
  }

  get wanted(): boolean {
    return this.requested || this.runtime.settings.state.getState().autoSync;
  }

  async load(): Promise<void> {
    const { db, facts } = this.runtime;
    this.configured = Boolean(await facts.get(CONFIGURED));
    this.hasAlbums = Boolean(await db.selectFrom("albums").select("id").limit(1).executeTakeFirst());
  }

  readonly scan = coalesce(async () => {
    const { runtime } = this;
    this.scanIsDue = false;
    await this.load();
    if (!this.configured) return;
    const changed = () => {
      runtime.changed("media", "backup");
      this.kick();
    };
    try {
      this.access = await runtime.ports.photos.access();
      this.reconsider();
      // Without access the library looks empty, which says nothing of what it holds.
      if (this.access === "denied") return;
      const albums = (await listAlbums(runtime, this.access)).filter((album) => album.enabled);
      this.hasAlbums = albums.length > 0;
      await scanAlbums(runtime, albums, changed);
      await dropObsolete(this.queue);
      this.scanError = null;
      this.onScanned();
    } catch (thrown) {
      const error = HomewardError.from(thrown, "source_unreadable");
      this.scanError = error.code;
      throw error;
    } finally {
      this.scanning = false;
      if (runtime.activity.state.getState().active && !this.scanIsDue) this.rescan.set(RESCAN_MS);
      this.kick();
    }
  });

  /** Starts or stops work to suit the settings, the connection and the access. */
  reconsider(): void {
    const { activity, settings } = this.runtime;
    const { status } = this.connection.state.getState();
    const reason = reasonOf(this.connection.state.getState());
    const mayWork =
      activity.state.getState().active &&
      this.wanted &&
      !settings.state.getState().paused &&
      this.access !== "denied" &&
      // While the computer only sleeps, new photos are hashed and queued for when it wakes.
      (status === "online" ||
        status === "connecting" ||
        reason === "unreachable" ||
        reason === "drive_missing");
    if (!mayWork) {
      this.shift.abort();
      this.retry.clear();
    } else if (this.shift.signal.aborted) this.shift = new AbortController();
    this.kick();
  }

  kick(): void {
    const { activity } = this.runtime;
    this.onChange();
    if (this.configured && activity.state.getState().active) activity.work(this.plan());
  }

  private scanSoon(): void {
    if (this.scanIsDue || !this.runtime.activity.state.getState().active) return;
    this.scanIsDue = true;
    this.rescan.set(SETTLE_MS);
  }

  private readonly plan = coalesce(async () => {
    const { clock } = this.runtime.ports;
    // Planning reads the whole backlog, so while the queue has plenty to send it takes its time.
    if (this.backlog.ready > PLENTY_OF_JOBS) await sleep(clock, REST_MS, this.shift.signal);
    const { signal } = this.shift;
    const client = this.connection.clientNow("browse");
    try {
      // Asked even with backup off, so that badges and counts are true.
      if (client) await this.holdings.askAboutUnknown(client, this.runtime.closing);
      if (signal.aborted) return;
      const isOffline = this.connection.state.getState().status === "offline";
      this.backlog = await queueMissing(this.runtime, this.queue, !isOffline, signal);
    } catch (error) {
      if (!signal.aborted) this.retry.set(REPLAN_AFTER_ERROR_MS);
      throw error;
    }
    if (!signal.aborted && !isFarAhead(this.backlog)) this.runtime.activity.work(this.hash());
  });

  private readonly hash = coalesce(async () => {
    const { db, ports, settings } = this.runtime;
    const { signal } = this.shift;
    await hashAssets(this.runtime, {
      signal,
      // Only on the home network: elsewhere the system would fetch over whatever link it has.
      allowCloud: () =>
        settings.state.getState().fetchCloudOriginals && this.connection.clientNow("bulk") !== null,
      isAhead: () => isFarAhead(this.backlog),
      began: () => {
        this.isHashing = true;
      },
      hashed: (bytes) => {
        this.hashedSoFar.assets++;
        this.hashedSoFar.bytes += bytes;
      },
      saved: () => {
        this.runtime.changed("media", "backup");
        this.kick();
      },
    }).finally(() => {
      if (this.isHashing) this.onChange();
      this.isHashing = false;
    });

    if (signal.aborted || isFarAhead(this.backlog)) return;
    const { next } = await db
      .selectFrom("assets")
      .select(sql<number | null>`min(retryAt)`.as("next"))
      .where(indexed("unhashed"))
      .executeTakeFirstOrThrow();
    if (next !== null && !signal.aborted) this.retry.set(next - ports.clock.now());
  });

  private async lookAtCloudAgain(): Promise<void> {
    const { db, settings } = this.runtime;
    if (!settings.state.getState().fetchCloudOriginals) return;
    const inCloud = db.updateTable("assets").where(indexed("unhashed")).where("error", "=", "only_in_cloud");
    await inCloud.set({ error: null, errorMessage: null, retryAt: null }).execute();
    this.kick();
  }

  private async stopAutomaticJobs(): Promise<void> {
    this.requested = false;
    this.reconsider();
    await this.plan().catch(() => {});
    await this.queue.drop((where) => where("purpose", "=", "backup").and("state", "=", "queued"));
  }
}
