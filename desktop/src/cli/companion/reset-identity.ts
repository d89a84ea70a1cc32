import { reachCompanion } from "../../companion/reach";
import { report } from "../output";
import { confirm } from "../prompts";
import { fingerprintLines } from "./pairing-lines";

export async function resetIdentity({ yes }: { yes?: boolean }): Promise<void> {
  const agreed =
    yes || (process.stdin.isTTY && (await confirm("Every device will have to pair again. Go on?")));
  if (!agreed)
    throw new Error("The identity is unchanged. Add --yes to replace it and remove every paired device.");
  const { fingerprint } = await reachCompanion<{ fingerprint: string }>({
    running: (call) => call("resetIdentity"),
    stopped: async (savedTrust) => (await savedTrust()).resetIdentity(),
  });
  report({ fingerprint }, [
    "This computer has a new identity. Pair each device again.",
    ...fingerprintLines(fingerprint),
  ]);
}
