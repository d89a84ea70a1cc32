import { fingerprintGroups } from "@homeward/protocol";
import { formatTable, formatTime } from "../format";
import { fail, report } from "../output";
import { obstacleIn, withEngine } from "./session";

export function status(): Promise<void> {
  return withEngine(async ({ trust }) => {
    const state = await trust.check();
    const rows =
      state.status === "unpaired"
        ? []
        : [
            ["Computer", `${state.server.name} (${state.server.os})`],
            ["Address", `${state.server.host}:${state.server.port}`],
            ["State", state.status],
            ["Last seen", formatTime(state.server.lastSeenAt)],
            ["Fingerprint", fingerprintGroups(state.server.fingerprint).join(" ")],
          ];
    const problem = obstacleIn(state);
    if (problem) fail(problem.message);
    report({ paired: state.status !== "unpaired", ...state }, formatTable(rows));
  });
}
