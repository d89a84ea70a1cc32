import { type Ports, systemClock } from "@homeward/engine";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { crypto } from "./crypto";
import { files } from "./files";
import { openInOtherApp, pickDocuments, share } from "./files/documents";
import { CACHE_FOLDER, DATA_FOLDER, locate, PICKED_FOLDER, PRIVATE_FOLDER } from "./files/locations";
import { device, isIos, report } from "./native";
import { discovery } from "./network/discovery";
import { localNetworkPermission } from "./network/permission";
import { transport } from "./network/transport";
import { wifi } from "./network/wifi";
import { onNotificationOpened } from "./notifications/events";
import { notifier } from "./notifications/notifier";
import { notificationPermission } from "./notifications/permission";
import { photos } from "./photos";
import { photoPermission, widenPhotoAccess } from "./photos/access";
import { sweepPartCopies } from "./photos/part-copies";
import { originalIdOf } from "./photos/system-photos";
import { openSql, preferences, secrets } from "./storage";
import type { Platform } from "./types";

async function createPorts(): Promise<Ports> {
  await files.makeFolder(DATA_FOLDER);
  await files.makeFolder(CACHE_FOLDER);
  if (isIos()) await device.excludeFromBackup(locate(PRIVATE_FOLDER));
  // What a killed process left behind.
  await files.remove(PICKED_FOLDER).then(sweepPartCopies).catch(report);
  return {
    deviceName: Constants.deviceName || (isIos() ? "iPhone" : "Android"),
    clock: systemClock,
    crypto,
    sql: await openSql(),
    preferences,
    secrets,
    files,
    folders: { data: DATA_FOLDER, cache: CACHE_FOLDER },
    transport,
    network: wifi,
    browser: discovery,
    photos,
    notifier,
    report,
  };
}

export const platform = {
  createPorts,
  permissions: {
    photos: photoPermission,
    localNetwork: localNetworkPermission,
    notifications: notificationPermission,
  },
  openSystemSettings: openSettings,
  widenPhotoAccess,
  fileSource: locate,
  assetSource: originalIdOf,
  pickDocuments,
  share,
  openInOtherApp,
  onNotificationOpened,
} satisfies Platform;
