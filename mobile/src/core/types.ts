import type { PhotoAccess, Ports } from "@homeward/engine";

export interface PermissionState<Status> {
  status: Status;
  /** False when only the system's settings can change it. */
  canAsk: boolean;
}

export interface Permission<Status> {
  read(): Promise<PermissionState<Status>>;
  /** Shows the system's prompt. Only a screen calls this. */
  request(): Promise<PermissionState<Status>>;
}

export type Grant = "granted" | "denied" | "undetermined";

export interface PickedDocument {
  /** A copy of our own, to be uploaded with `takeOver`. */
  uri: string;
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface SharedFile {
  uri: string;
  mime: string;
}

/** What screens need of the device, beside the engine. `platform.ts` and `platform.web.ts` each satisfy it. */
export interface Platform {
  createPorts(): Promise<Ports>;
  permissions: {
    photos: Permission<PhotoAccess | "undetermined">;
    localNetwork: Permission<Grant>;
    notifications: Permission<Grant>;
  };
  openSystemSettings(): Promise<void>;
  /** Under limited access, lets the user choose more photos. */
  widenPhotoAccess(): Promise<void>;

  /** What expo-image and expo-video take for a file of the engine's. */
  fileSource(uri: string): string;
  /** What expo-image takes for an asset on this device, with no file read first. */
  assetSource(assetId: string): string;

  /** Empty when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
  /** Resolves when the other app has had its chance to read them. */
  share(files: SharedFile[]): Promise<void>;
  openInOtherApp(file: SharedFile): Promise<void>;

  /** Hears of a tapped notification, also the one that started the app. */
  onNotificationOpened(listener: (screen: "transfers" | "photos") => void): () => void;
}
