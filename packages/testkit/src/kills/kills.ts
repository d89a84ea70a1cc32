import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, realpathSync, rmSync, watch } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { spawnTestCompanion } from "../companion";
import { Random } from "../simulation/random";
import { type RunningCommand, runCommand, startCommand } from "./command";
import { filesBelow, Inspector, MONTH, Roll } from "./roll";

type Companion = Awaited<ReturnType<typeof spawnTestCompanion>>;

export interface Kill {
  victim: "command" | "companion";
  /** What was being written when it came. */
  during: string;
}

/** True at that many more changes in `folder`, and false if the command ends first. */
async function changesIn(folder: string, count: number, command: RunningCommand): Promise<boolean> {
  const watcher = watch(folder);
  let left = count;
  const reached = new Promise<boolean>((resolve) =>
    watcher.on("change", () => --left === 0 && resolve(true)),
  );
  return Promise.race([reached, command.ended.then(() => false)]).finally(() => watcher.close());
}

/** A backup that is killed again and again. Kills are timed by its writes, so that load moves none into start-up. */
class Ordeal {
  readonly roll: Roll;
  command: RunningCommand | null = null;
  private readonly home: string;
  private readonly inspector: Inspector;
  private stored = new Map<string, string>();

  constructor(
    scratch: string,
    private readonly companion: Companion,
    private readonly random: Random,
  ) {
    this.home = join(scratch, "home");
    this.roll = new Roll(join(scratch, "roll"), random);
    this.inspector = new Inspector(companion.library);
  }

  async run(count: number, onKill: (kill: Kill) => void): Promise<void> {
    const { companion, home, roll } = this;
    await runCommand(home, "pair", `${companion.host}:${companion.port}`, "--code", await companion.code());
    roll.topUp(this.stored);
    await runCommand(home, "backup", roll.root);
    const ownFiles = filesBelow(home);
    const databases = dirname(ownFiles.find((path) => path.endsWith(".sqlite")) ?? home);

    for (let done = 0; done < count; ) {
      this.inspect();
      const victim = done % 2 === 0 ? "command" : "companion";
      const during = await this.strike(victim, databases);
      if (!during) continue;
      done++;
      onKill({ victim, during });
    }

    await this.command?.ended;
    await runCommand(home, "backup", roll.root);
    this.inspect();
    assert.deepEqual(this.stored, roll.files, "The library is not exactly the roll.");
    for (const folder of ["staging", "drafts"]) assert.deepEqual(readdirSync(this.hidden(folder)), []);
    assert.deepEqual(filesBelow(home), ownFiles);
    const all = roll.files.size;
    assert.deepEqual(await runCommand(companion.home, "check"), { checked: all, damaged: [] });
    assert.deepEqual(await runCommand(home, "backup", roll.root), {
      uploaded: 0,
      skipped: all,
      failed: 0,
      ignored: 0,
    });
  }

  private hidden(name = ""): string {
    return join(this.companion.library, ".homeward", name);
  }

  /** Whatever the library shows is whole and under its own name, and whatever it has shown is still there. */
  private inspect(): void {
    const now = this.inspector.look();
    for (const [name, sha256] of now) assert.equal(sha256, this.roll.files.get(name), `${name} is wrong.`);
    for (const name of this.stored.keys()) assert.ok(now.has(name), `${name} is gone.`);
    this.stored = now;
  }

  /** Gives what was being written, or null where the backup ended first. */
  private async strike(victim: Kill["victim"], databases: string): Promise<string | null> {
    const { companion, random } = this;
    const moments = [
      { during: "a batch", folder: this.hidden("drafts"), changes: 24 },
      { during: "a video's chunks", folder: this.hidden("staging"), changes: 6 },
      { during: "final names", folder: join(companion.library, MONTH), changes: 8 },
      { during: "the index", folder: this.hidden(), changes: 4 },
      { during: "the command's records", folder: databases, changes: 40 },
    ];
    const moment = random.pick(moments);
    assert.ok(moment);
    const changes = 1 + random.below(moment.changes);

    if (!this.command) {
      this.roll.topUp(this.stored);
      this.command = startCommand(this.home, "backup", this.roll.root);
      await changesIn(databases, 4, this.command);
    }
    const { command } = this;
    if ((await changesIn(moment.folder, changes, command)) && victim === "companion") {
      await companion.kill();
      this.inspect();
      await companion.start();
      return moment.during;
    }
    const { signal, status, stdout, stderr } = await command.kill();
    this.command = null;
    if (signal) return moment.during;
    assert.ok(status === 0 || stdout.includes('"unreachable"'), `The backup failed: ${stderr}`);
    return null;
  }
}

/** SIGKILLs the built command and the built companion in turn during a backup. Throws what was broken. */
export async function killDuringBackup(count: number, seed: number, onKill: (kill: Kill) => void) {
  const scratch = realpathSync(mkdtempSync(join(tmpdir(), "homeward-kills-")));
  const companion = await spawnTestCompanion();
  const ordeal = new Ordeal(scratch, companion, new Random(`${seed}`));
  try {
    await ordeal.run(count, onKill);
    return { files: ordeal.roll.files.size, bytes: ordeal.roll.bytes };
  } finally {
    await ordeal.command?.kill();
    await companion.close();
    rmSync(scratch, { recursive: true, force: true });
  }
}
