import { roomNeeded } from "@homeward/protocol";
import { diskFull } from "../drive/failures";
import type { Volume } from "../drive/volume";

/** Admits a write only when it fits beside all that has been admitted and has not arrived yet. */
export class Space {
  private writing = 0;

  /** @param promised the bytes that open transfers have still to write. */
  constructor(
    private readonly volume: Volume,
    private readonly promised: () => number,
  ) {}

  async admit<T>(sizeBytes: number, write: () => Promise<T>): Promise<T> {
    const free = await this.volume.disk.freeBytes(this.volume.root);
    if (sizeBytes > 0 && free - this.promised() - this.writing < roomNeeded(sizeBytes)) throw diskFull();
    this.writing += sizeBytes;
    try {
      return await write();
    } finally {
      this.writing -= sizeBytes;
    }
  }
}
