import { DEFAULT_PORT, HomewardError } from "@homeward/protocol";
import { FakeClock } from "../fakes/clock";
import { Computer } from "./computer";
import { Phone } from "./phone";
import { Promises, VAULT } from "./promises";
import { Random } from "./random";
import { Wire } from "./wire";

/** The owner on the computer, who needs no PIN for what the simulation does there. */
export const OWNER = { deviceId: "owner", grants: [] };

/** A refusal with a code is an answer that a screen would show. Anything else is a fault. */
export function refusal(error: unknown): null {
  if (error instanceof HomewardError) return null;
  throw error;
}

/** Two phones and a computer on one fake clock. */
export class World {
  readonly clock = new FakeClock();
  readonly random: Random;
  readonly promises: Promises = new Promises(this.clock, () => this.computer.disk);
  readonly computer: Computer = new Computer(this.clock, (library, life) =>
    this.promises.observe(library, life),
  );
  readonly wire: Wire;
  readonly phones: Phone[];
  /** Large files cost real time, so each seed has only a few. */
  largeFilesLeft = 2;

  constructor(seed: number) {
    this.random = new Random(`${seed}`);
    this.wire = new Wire(this.clock, new Random(`${seed}/wire`), this.computer);
    this.wire.onReply = (body) => this.promises.onReply(body);
    this.phones = ["A", "B"].map(
      (name) => new Phone(name, this.clock, this.wire, (assets) => this.promises.beforeRemoval(assets)),
    );
    this.advertise();
  }

  /** Starts the computer, locks a folder there, and pairs the phones. */
  async begin(): Promise<void> {
    const { clock, computer } = this;
    await computer.start();
    const device = computer.running?.library.device;
    if (device) {
      await clock.finish(
        device.createFolder(OWNER, { parent: "", name: VAULT, color: null, fromTree: false }, ""),
      );
      await clock.finish(device.setPin(OWNER, { path: VAULT, pin: "1234" }, ""));
    }
    for (const phone of this.phones) {
      await phone.start();
      await this.pair(phone);
    }
  }

  end(): void {
    for (const phone of this.phones) phone.kill();
    this.computer.kill();
  }

  advertise(): void {
    for (const phone of this.phones) phone.ports.browser.announce(this.computer.service());
  }

  plugIn(): void {
    const written = this.computer.disk.plugIn();
    this.computer.unplugged = false;
    this.promises.require(written.length === 0, `8: ${written} was written while the drive was away`);
  }

  /** What the user does on the warning, or on a new phone. Faults may keep it from working. */
  async pair(phone: Phone): Promise<void> {
    const { engine } = phone;
    const { running, host } = this.computer;
    const status = engine?.trust.state.getState().status;
    if (!engine || !running || (status !== "unpaired" && status !== "untrusted")) return;
    const pair = async () => {
      await engine.trust.forget();
      const pairing = await engine.trust.beginPairing({ host, port: DEFAULT_PORT });
      if (running.life.alive) await pairing.submit(running.trust.pairing.open().code);
    };
    await phone.during(pair().catch(refusal));
  }
}
