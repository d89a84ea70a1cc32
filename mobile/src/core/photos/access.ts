import type { PhotoAccess } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import {
  addListener,
  type EventSubscription,
  type GranularPermission,
  getPermissionsAsync,
  type PermissionResponse,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from "expo-media-library";
import { nativeCode, report } from "../native";
import type { Permission, PermissionState } from "../types";

type Status = PhotoAccess | "undetermined";

const KINDS: GranularPermission[] = ["photo", "video"];
const GONE_CODES: unknown[] = ["ERR_ASSET_NOT_FOUND", "ERR_ASSET_PROPERTY_NOT_FOUND"];

const listeners = new Set<() => void>();
let observing: EventSubscription | null = null;
let lastStatus: Status | null = null;

function announce(): void {
  for (const listener of listeners) listener();
}

/** On iOS, observing the library before access is given shows the system's prompt. */
function observeIfAllowed(): void {
  const wanted = listeners.size > 0 && (lastStatus === "full" || lastStatus === "limited");
  if (wanted) {
    observing ??= addListener(announce);
  } else {
    observing?.remove();
    observing = null;
  }
}

function statusOf({ granted, status, accessPrivileges }: PermissionResponse): Status {
  if (granted) return accessPrivileges === "limited" ? "limited" : "full";
  return status === "undetermined" ? "undetermined" : "denied";
}

function noted(response: PermissionResponse): PermissionState<Status> {
  const status = statusOf(response);
  const changed = lastStatus !== null && lastStatus !== status;
  lastStatus = status;
  observeIfAllowed();
  if (changed) announce();
  return { status, canAsk: response.canAskAgain };
}

export const photoPermission: Permission<Status> = {
  read: async () => noted(await getPermissionsAsync(false, KINDS)),
  request: async () => noted(await requestPermissionsAsync(false, KINDS)),
};

export async function photoAccess(): Promise<PhotoAccess> {
  const { status } = await photoPermission.read();
  return status === "undetermined" ? "denied" : status;
}

/** Without access a library looks empty, which must never be taken for the truth. */
export async function assertAccess(): Promise<void> {
  if ((await photoAccess()) === "denied") {
    throw new HomewardError("photo_access_denied", "Homeward may not read the photo library.");
  }
}

/** Null where the asset that `read` asks about is gone. */
export async function unlessGone<T>(read: () => Promise<T | null>): Promise<T | null> {
  try {
    const value = await read();
    if (value !== null) return value;
  } catch (error) {
    if (!GONE_CODES.includes(nativeCode(error))) {
      await assertAccess();
      throw HomewardError.from(error, "source_unreadable");
    }
  }
  await assertAccess();
  return null;
}

export async function widenPhotoAccess(): Promise<void> {
  await presentPermissionsPicker(["photo", "video"]);
  await photoPermission.read();
  // Android sends no change event for a wider selection.
  announce();
}

export function subscribeToLibrary(listener: () => void): () => void {
  listeners.add(listener);
  photoPermission.read().catch(report);
  return () => {
    listeners.delete(listener);
    observeIfAllowed();
  };
}
