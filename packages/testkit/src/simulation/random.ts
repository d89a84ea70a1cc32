import { seededBytes } from "../bytes";

/** Every choice of a simulation, drawn from its seed. */
export class Random {
  private pool: DataView = new DataView(new ArrayBuffer(0));
  private used = 0;
  private refills = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, and not including, `limit`. */
  below(limit: number): number {
    if (this.used === this.pool.byteLength) {
      this.pool = new DataView(seededBytes(4096, `${this.seed}/${this.refills++}`).buffer);
      this.used = 0;
    }
    this.used += 4;
    return Math.floor((this.pool.getUint32(this.used - 4) / 2 ** 32) * limit);
  }

  chance(probability: number): boolean {
    return this.below(1e6) < probability * 1e6;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items[this.below(items.length)];
  }

  bytes(length: number): Uint8Array {
    return seededBytes(length, `${this.seed}/bytes/${this.below(2 ** 32)}`);
  }
}
