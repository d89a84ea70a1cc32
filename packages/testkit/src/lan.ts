import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { needs } from "./needs";

const run = promisify(execFile);
const script = fileURLToPath(new URL("../../../scripts/lan/lan", import.meta.url));

export interface LanHost {
  namespace: string;
  /** Its address on the link `fast`, which carries mDNS. */
  fast: string;
  /** Its address on the link `wifi`, with an 8 ms round trip and a limited rate. */
  wifi: string;
  /** Put before a command line to run it on this host. The process keeps its id. */
  prefix: string[];
  /** Runs a program on this host, and gives its output. */
  run(...command: string[]): Promise<string>;
}

export interface Lan {
  phone: LanHost;
  home: LanHost;
  close(): Promise<void>;
}

/** For `describe.runIf`. */
export function needsLan(suite: string, programs: string[] = []): boolean {
  return needs(suite, { root: true, programs: ["ip", "tc", "cc", ...programs], files: ["/dev/net/tun"] });
}

/** Two hosts that reach each other and nothing else. End their processes before `close`. */
export async function startLan({ wifiMbit = 400 } = {}): Promise<Lan> {
  const name = `hw${randomBytes(4).toString("hex")}`;
  const close = async () => void (await run(script, ["down", name]));
  await run(script, ["up", name, String(wifiMbit)]).catch(async (error) => {
    await close();
    throw error;
  });

  function host(role: string, number: number): LanHost {
    const namespace = `${name}-${role}`;
    return {
      namespace,
      fast: `10.213.0.${number}`,
      wifi: `10.213.1.${number}`,
      prefix: ["ip", "netns", "exec", namespace],
      run: async (...command) => (await run("ip", ["netns", "exec", namespace, ...command])).stdout,
    };
  }
  return { phone: host("phone", 1), home: host("home", 2), close };
}
