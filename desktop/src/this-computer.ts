import { hostname } from "node:os";
import type { Os } from "@homeward/protocol";

export function computerName(): string {
  return hostname().replace(/\.(local|lan|home|localdomain)$/i, "") || "Computer";
}

export function computerOs(): Os {
  if (process.platform === "darwin") return "mac";
  return process.platform === "win32" ? "windows" : "linux";
}
