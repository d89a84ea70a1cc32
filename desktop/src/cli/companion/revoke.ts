import { reachCompanion } from "../../companion/reach";
import { report } from "../output";

export async function revoke(id: string): Promise<void> {
  await reachCompanion({
    running: (call) => call("revoke", { id }),
    stopped: async (savedTrust) => (await savedTrust()).devices.remove(id),
  });
  report({ revoked: id }, `Removed ${id}. Its files stay in the library.`);
}
