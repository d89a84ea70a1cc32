import { fingerprintGroups, PAIRING_CODE_TTL_MS } from "@homeward/protocol";

export function fingerprintLines(fingerprint: string): string[] {
  const groups = fingerprintGroups(fingerprint);
  return [`Fingerprint   ${groups.slice(0, 8).join(" ")}`, `              ${groups.slice(8).join(" ")}`];
}

export function pairingLines(code: string, fingerprint: string): string[] {
  return [
    `Pairing code  ${code}  (for one device, within ${PAIRING_CODE_TTL_MS / 60_000} minutes)`,
    ...fingerprintLines(fingerprint),
  ];
}
