import { X509Certificate } from "node:crypto";
import { readIdentity, ServerId } from "@homeward/protocol";
import * as z from "zod";
import { type Storage, stored } from "./storage";

const SavedIdentity = z.object({ serverId: ServerId, certificate: z.string(), privateKey: z.string() });
type SavedIdentity = z.infer<typeof SavedIdentity>;

export interface Identity extends SavedIdentity {
  fingerprint: string;
}

const document = (storage: Storage) => stored(storage, "identity.json", SavedIdentity);

function withFingerprint(saved: SavedIdentity): Identity {
  return { ...saved, fingerprint: readIdentity(new X509Certificate(saved.certificate).raw).fingerprint };
}

export function loadIdentity(storage: Storage): Identity | null {
  const saved = document(storage).read();
  return saved && withFingerprint(saved);
}

export async function makeIdentity(serverId: string): Promise<Identity> {
  const { makeCertificate } = await import("./certificate");
  return withFingerprint({ serverId, ...(await makeCertificate(serverId)) });
}

export function saveIdentity(storage: Storage, { serverId, certificate, privateKey }: Identity): void {
  document(storage).write({ serverId, certificate, privateKey });
}
