import { type ErrorCode, HomewardError } from "@homeward/protocol";
import type { ConnectionState } from "../api";
import type { PairingRecord } from "./pairing-store";

const EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  not_paired: "No computer is paired.",
  no_wifi: "There is no local network.",
  unreachable: "The computer does not answer. Check that it is awake, on this network, and running Homeward.",
  local_network_denied: "The system does not let Homeward use the local network.",
  busy: "The computer is still reading its library. Try again in a while.",
  drive_missing: "The computer's library drive is missing. Plug it in again.",
  unsupported_protocol:
    "This device and the computer speak different protocol versions. Update the older one.",
  identity_changed:
    "The computer's identity has changed, so nothing was sent. If that was you, forget it and pair again.",
  device_removed: "The computer has removed this device. Forget it and pair again.",
};

/** Whether an error speaks of the connection, and not of the request that met it. */
export function isConnectionError(code: ErrorCode): boolean {
  return code in EXPLANATIONS;
}

export function connectionError(code: ErrorCode): HomewardError {
  return new HomewardError(code, EXPLANATIONS[code] ?? "The computer cannot be used now.");
}

/** Null while online, or still making the first attempt. */
export function reasonOf(state: ConnectionState): ErrorCode | null {
  if (state.status === "unpaired") return "not_paired";
  return "reason" in state ? state.reason : null;
}

/** Distrust outranks any other reason: being away from home does not end it. */
export function stateOf(
  record: PairingRecord | null,
  reason: ErrorCode | null,
  otherwise: "online" | "connecting" = "online",
): ConnectionState {
  if (!record) return { status: "unpaired" };
  const { server } = record;
  const distrust = reason === "device_removed" ? reason : record.distrust;
  if (distrust) return { status: "untrusted", server, reason: distrust };
  return reason ? { status: "offline", server, reason } : { status: otherwise, server };
}
