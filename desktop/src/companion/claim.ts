import { rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { ADDRESS_FILE, type AdminAddress, addressFile } from "../admin/address";
import { systemCode } from "../library/lib/system-errors";
import { nodePorts } from "../library/ports/node-ports";

const PATIENCE_MS = 30_000;

export type Claim = { running: AdminAddress } | { running: null; release(): void };

function tryLock(folder: string): (() => void) | null {
  try {
    return nodePorts().lockInstance(join(folder, "lock"));
  } catch (error) {
    // Only "someone else has it" comes without a code.
    if (systemCode(error)) throw error;
    return null;
  }
}

/**
 * Either the right to change the companion's state, or the way to the companion that has that right.
 * The system drops the lock with its process, so the address that a killed companion left is never used.
 */
export async function claimCompanion(folder: string): Promise<Claim> {
  const forgetAddress = () => rmSync(join(folder, ADDRESS_FILE), { force: true });
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(50)) {
    const unlock = tryLock(folder);
    if (unlock) {
      forgetAddress();
      return {
        running: null,
        release() {
          forgetAddress();
          unlock();
        },
      };
    }
    const running = addressFile(folder).read();
    if (running) return { running };
  }
  throw new Error(`Another Homeward is using ${folder} and has not finished starting.`);
}
