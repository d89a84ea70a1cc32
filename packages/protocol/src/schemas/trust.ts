import * as z from "zod";
import { Count, hexBytes, LibraryPath, Os, ServerId, Sha256 } from "./values";

export const Hello = z.object({ id: ServerId, name: z.string(), os: Os, protocol: z.int() });
export type Hello = z.infer<typeof Hello>;

export const PairingOffer = z.object({ sessionId: hexBytes(16), publicKey: hexBytes(32) });
export type PairingOffer = z.infer<typeof PairingOffer>;

export const PairRequest = z.object({
  sessionId: hexBytes(16),
  publicKey: hexBytes(32),
  proof: hexBytes(32),
  deviceName: z.string().min(1).max(100),
});
export type PairRequest = z.infer<typeof PairRequest>;

export const PairReply = z.object({ publicKey: hexBytes(32), fingerprint: Sha256, proof: hexBytes(32) });
export type PairReply = z.infer<typeof PairReply>;

export const ServerStatus = z.object({
  name: z.string(),
  /** New for another library and for a rebuilt index: whatever the device knew of the library is void. */
  epoch: z.string(),
  /** The library's change counter, which every change to a file, folder, colour or lock advances. */
  cursor: Count,
  /** The counter at the latest entry of `GET /blobs/changes`, so that a device need not ask for nothing. */
  blobCursor: Count,
  freeBytes: Count,
  /** The outermost locked folders, whatever this device has unlocked. */
  lockedPaths: z.array(LibraryPath),
});
export type ServerStatus = z.infer<typeof ServerStatus>;
