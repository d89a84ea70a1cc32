import * as z from "zod";
import type { Watchable } from "./store";

/** A stored value that is missing or not understood reads as its default. */
export const Settings = z.object({
  theme: z.enum(["light", "dark", "system"]).catch("system"),
  accent: z.string().catch("teal"),
  /** "auto" or a language code. */
  language: z.string().catch("auto"),
  gridDensity: z.enum(["dense", "normal", "large"]).catch("normal"),
  /** Change it through `downloads.setStorageMode`. */
  storageMode: z.enum(["serverOnly", "both"]).catch("serverOnly"),
  autoSync: z.boolean().catch(true),
  notifications: z.boolean().catch(true),
  cacheLimitMB: z.int().min(1).catch(500),
  fetchCloudOriginals: z.boolean().catch(false),
  keepScreenAwake: z.boolean().catch(false),
  /** Change it through `transfers.pauseAll` and `resumeAll`. */
  paused: z.boolean().catch(false),
});
export type Settings = z.infer<typeof Settings>;

export interface SettingsApi {
  state: Watchable<Settings>;
  /** Applies at once. If it cannot be saved, it is undone and rejects. */
  update(patch: Partial<Settings>): Promise<void>;
}
