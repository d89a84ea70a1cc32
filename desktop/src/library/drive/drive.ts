import { HomewardError, hasCode } from "@homeward/protocol";
import pLimit from "p-limit";
import { systemCode } from "../lib/system-errors";
import { readMarker } from "../marker";
import { openSession, type Session, type SessionOptions } from "../session";
import { asRefusal, driveMissing, isCorruptIndex, stillReading } from "./failures";
import type { Volume } from "./volume";

const LOOK_AGAIN_MS = 5000;

/** Follows the drive as it comes and goes, with one session for each stay. */
export class Drive {
  private session: Session | undefined;
  private readonly changes = pLimit(1);
  private discardIndex = false;
  private closed = false;
  private stopLooking: (() => void) | undefined;

  constructor(
    private readonly options: Omit<SessionOptions, "report" | "discardIndex">,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves with the drive away too. Rejects when the library is there and cannot be opened. */
  async start(): Promise<void> {
    try {
      await this.attach();
    } catch (error) {
      if (hasCode(error, "drive_missing")) return;
      await this.close();
      throw error;
    }
  }

  /** Runs `work` once the marker has been seen, and turns every failure into one that a device can be told. */
  async use<T>(work: (session: Session) => T | Promise<T>): Promise<T> {
    let { session } = this;
    if (session && !(await session.volume.isPresent())) await this.detach(session.volume);
    try {
      session = session?.volume.closed === false ? session : await this.attach();
      return await work(session);
    } catch (error) {
      throw await this.explain(error, session?.volume);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.stopLooking?.();
    await this.changes(() => this.session?.close());
  }

  private attach(): Promise<Session> {
    const { ports, root, id } = this.options;
    return this.changes(async () => {
      if (this.closed) throw driveMissing();
      if (this.session) return this.session;
      const isThere = async () => {
        const found = await readMarker(ports.disk, root).catch((error) => {
          if (systemCode(error) === "") throw error;
        });
        return found === id;
      };
      try {
        if (!(await isThere())) throw driveMissing();
        const report = (error: unknown, volume: Volume) => void this.explain(error, volume, true);
        this.session = await openSession({ ...this.options, discardIndex: this.discardIndex, report });
        this.discardIndex = false;
        this.stopLooking?.();
        return this.session;
      } catch (error) {
        this.lookAgain();
        throw (await isThere()) ? error : driveMissing();
      }
    });
  }

  private detach(volume: Volume, discardIndex = false): Promise<void> {
    return this.changes(async () => {
      const { session } = this;
      if (session?.volume !== volume) return;
      this.session = undefined;
      this.discardIndex = discardIndex;
      await session.close();
      this.lookAgain();
    });
  }

  private lookAgain(): void {
    this.stopLooking?.();
    if (this.closed) return;
    this.stopLooking = this.options.ports.clock.after(LOOK_AGAIN_MS, () => this.attach().catch(() => {}));
  }

  /** Any failure may be the drive's going, which must never be read as anything else. */
  private async explain(error: unknown, volume: Volume | undefined, unseen = false): Promise<HomewardError> {
    if (error instanceof HomewardError && !hasCode(error, "drive_missing", "not_found")) return error;
    if (volume && !(await volume.isPresent())) {
      await this.detach(volume);
      return driveMissing();
    }
    const refusal = asRefusal(error);
    if (unseen || refusal.code === "internal") this.onError(error);
    // After a drive went and came back unnoticed, the index's open file is dead.
    if (volume && (isCorruptIndex(error) || systemCode(error).startsWith("SQLITE_IOERR"))) {
      await this.detach(volume, isCorruptIndex(error));
      return stillReading();
    }
    return refusal;
  }
}
