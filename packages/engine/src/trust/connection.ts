import { type DeviceCredentials, type ErrorCode, HomewardError, type ServerStatus } from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { ConnectionState, TrustedServer } from "../api";
import type { Runtime } from "../base";
import type { ServerClient } from "../client/server-client";
import type { Link } from "../core";
import { onAbort } from "../lib/abort";
import { Alarm, coalesce } from "../lib/async";
import type { Endpoint } from "../ports";
import type { Finder } from "./finder";
import { claimsToBe, locate } from "./locate";
import { type PairingRecord, pairingStore } from "./pairing-store";
import { connectionError, isConnectionError, reasonOf, stateOf } from "./reasons";
import { type Lane, openSession, type Session, type Unlocks } from "./session";

const HEARTBEAT_MS = 3000;
const RECONNECT_MS = [500, 1000, 2000, 4000];
const LONGEST_RECONNECT_MS = 8000;
const SAVE_LAST_SEEN_MS = 60_000;

/** The paired computer: whether it is there and still itself, and the clients that reach it. */
export class Connection implements Link {
  readonly state = createStore<ConnectionState>(() => ({ status: "unpaired" }));
  readonly status = createStore<{ current: ServerStatus | null }>(() => ({ current: null }));
  /** Set by the folder locks. */
  unlocks: Unlocks = { grants: () => [], refused() {} };

  private readonly store;
  private readonly alarm;
  private readonly statusHandlers: Parameters<Link["onStatus"]>[0][] = [];
  private readonly forgetHandlers: (() => Promise<void>)[] = [];
  private record: PairingRecord | null = null;
  private credentials: DeviceCredentials | null = null;
  private session: Session | null = null;
  /** Aborted when the pairing ends, so that an attempt under way changes nothing. */
  private tenure = new AbortController();
  private failures = 0;
  private savedAt = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly finder: Finder,
  ) {
    const { ports, activity, spawn, closing } = runtime;
    this.store = pairingStore(ports);
    this.alarm = new Alarm(ports.clock, () => spawn(this.check()));
    let unsubscribe = () => {};
    activity.state.subscribe(({ active }) => {
      unsubscribe();
      this.alarm.clear();
      if (!active) return;
      unsubscribe = ports.network.subscribe(() => spawn(this.networkChanged()));
      spawn(this.check());
    });
    onAbort(closing, () => this.endTenure());
  }

  async load(): Promise<void> {
    this.record = await this.store.record();
    if (!this.record) return;
    this.credentials = await this.store.credentials();
    this.publish(this.credentials ? null : "device_removed", "connecting");
  }

  onStatus(handler: Parameters<Link["onStatus"]>[0]): void {
    this.statusHandlers.push(handler);
  }

  onForget(handler: () => Promise<void>): void {
    this.forgetHandlers.push(handler);
  }

  /** Null unless online. */
  clientNow(lane: Lane): ServerClient | null {
    return this.session?.[lane] ?? null;
  }

  async client(): Promise<ServerClient> {
    const { active } = this.runtime.activity.state.getState();
    // With nobody keeping the connection, an earlier failure says nothing of now.
    if (!this.session && !active) await this.check();
    else if (this.state.getState().status === "connecting") await this.firstAttempt();
    if (!this.session) throw connectionError(reasonOf(this.state.getState()) ?? "unreachable");
    return this.session.browse;
  }

  async refresh(): Promise<void> {
    await this.check();
  }

  readonly check = coalesce(async (): Promise<ConnectionState> => {
    const { signal } = this.tenure;
    if (!this.record || !this.credentials || signal.aborted) return this.state.getState();
    this.alarm.clear();
    await this.reach(this.record.server, signal).catch((error) => this.runtime.ports.report(error));
    if (this.runtime.activity.state.getState().active && !signal.aborted) {
      this.failures = this.session ? 0 : this.failures + 1;
      this.alarm.set(this.session ? HEARTBEAT_MS : (RECONNECT_MS[this.failures - 1] ?? LONGEST_RECONNECT_MS));
    }
    return this.state.getState();
  });

  async adopt(server: TrustedServer, credentials: DeviceCredentials): Promise<void> {
    await this.forget();
    const record = { server, distrust: null };
    await this.store.create(record, credentials);
    this.record = record;
    this.credentials = credentials;
    this.publish(null, "connecting");
    await this.check();
  }

  async forget(): Promise<void> {
    // So that the computer drops this device's key too. Forgetting does not depend on it.
    const unpaired = this.session?.browse.call("unpair", {}).catch(() => {});
    await this.store.remove();
    await unpaired;
    this.endTenure();
    this.tenure = new AbortController();
    this.record = null;
    this.credentials = null;
    this.publish(null);
    // Lets an attempt under way end, so that it writes nothing after the handlers have cleared up.
    await this.check();
    this.status.setState({ current: null });
    for (const handler of this.forgetHandlers) await handler();
  }

  private endTenure(): void {
    this.tenure.abort();
    this.alarm.clear();
    this.endSession();
  }

  private endSession(): void {
    this.session?.end();
    this.session = null;
  }

  private firstAttempt(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.state.subscribe(resolveUnlessConnecting);
      function resolveUnlessConnecting({ status }: ConnectionState) {
        if (status === "connecting") return;
        unsubscribe();
        resolve();
      }
      this.runtime.spawn(this.check().then(() => resolve()));
    });
  }

  private async networkChanged(): Promise<void> {
    if (!(await this.runtime.ports.network.isLocal())) await this.lose("no_wifi");
    this.failures = 0;
    await this.check();
  }

  private async reach(server: TrustedServer, signal: AbortSignal): Promise<void> {
    let reason = await this.attempt(server, signal);
    if (reason === "identity_changed") {
      const identity = await this.finder.identify(server).catch(() => null);
      if (!identity || !claimsToBe(server, identity)) reason = "unreachable";
    }
    if (!reason || signal.aborted) return;
    await this.lose(reason);
    if (reason !== "unreachable" && reason !== "identity_changed") return;

    const found = await locate(this.finder, this.runtime.ports.clock, server, signal);
    if (signal.aborted) return;
    if (found.endpoint) reason = await this.attempt(found.endpoint, signal);
    else if (found.sawImpostor) reason = "identity_changed";
    else if (found.denied) reason = "local_network_denied";
    const pinFailedAfterAll = found.endpoint && reason === "identity_changed";
    if (reason && !signal.aborted) await this.lose(pinFailedAfterAll ? "unreachable" : reason);
  }

  /** Asks for the status there. Gives null once online, or else the reason. */
  private async attempt({ host, port }: Endpoint, signal: AbortSignal): Promise<ErrorCode | null> {
    if (!this.record || !this.credentials) return "not_paired";
    const session =
      this.session ??
      openSession(this.runtime.ports, {
        peer: { host, port, fingerprint: this.record.server.fingerprint },
        credentials: this.credentials,
        unlocks: this.unlocks,
        signal,
        onTrouble: () => this.runtime.spawn(this.check()),
      });
    try {
      await this.finder.assertContactable({ host, port });
      const status = await session.status.call("status", {});
      for (const handler of this.statusHandlers) await handler(status, session.status);
      if (signal.aborted || session.ended.aborted || !this.record) return "unreachable";

      const { server, distrust } = this.record;
      const now = this.runtime.ports.clock.now();
      const moved = server.host !== host || server.port !== port;
      this.record = { server: { ...server, host, port, name: status.name, lastSeenAt: now }, distrust: null };
      const worthSaving = moved || distrust || !this.session || now - this.savedAt > SAVE_LAST_SEEN_MS;
      this.session = session;
      if (worthSaving) this.publish(null);
      this.status.setState({ current: status });
      if (worthSaving) await this.save();
      return null;
    } catch (thrown) {
      if (!(thrown instanceof HomewardError)) this.runtime.ports.report(thrown);
      const { code } = HomewardError.from(thrown);
      return isConnectionError(code) ? code : "unreachable";
    } finally {
      if (session !== this.session) session.end();
    }
  }

  private async lose(reason: ErrorCode): Promise<void> {
    this.endSession();
    if (!this.record) return;
    const distrust =
      reason === "identity_changed" || reason === "device_removed" ? reason : this.record.distrust;
    const isNews = distrust !== this.record.distrust;
    this.record = { ...this.record, distrust };
    if (reasonOf(this.state.getState()) !== (distrust ?? reason)) this.publish(reason);
    if (isNews) await this.save();
  }

  private publish(reason: ErrorCode | null, otherwise?: "connecting"): void {
    this.state.setState(stateOf(this.record, reason, otherwise), true);
  }

  private async save(): Promise<void> {
    this.savedAt = this.runtime.ports.clock.now();
    if (this.record) await this.store.update(this.record).catch((error) => this.runtime.ports.report(error));
  }
}
