import type { MediaItem } from "@homeward/engine";
import type { PictureSize } from "@homeward/protocol";
import { useState } from "react";
import { platform } from "@/core/platform";
import { useEngine } from "@/hooks/use-engine";
import { type LeaseState, useLease } from "./use-lease";

export type Picture = LeaseState & {
  /** True for the photo itself, as the phone's library holds it. */
  isOriginal: boolean;
  onError(): void;
};

/** A still of the item: from the phone's own copy where that can be drawn, otherwise from the computer. */
export function usePicture(item: MediaItem, size: PictureSize): Picture {
  const { pictures } = useEngine();
  const [undrawable, setUndrawable] = useState<string | null>(null);
  const assetId = item.localAssetId === undrawable ? null : item.localAssetId;
  const sha256 = item.serverPath === null ? null : item.sha256;
  const original = item.isVideo ? null : assetId;

  // Two leases, so that a video's poster stays put when its upload gives it a hash.
  const poster = useLease(item.isVideo ? assetId : null, (id, signal) => pictures.localPoster(id, signal));
  const hasLocal = original !== null || poster.status === "loading" || poster.status === "ready";
  const remote = useLease(hasLocal ? null : sha256, (hash, signal) => pictures.load(hash, size, signal));

  const onError = () => setUndrawable(item.localAssetId);
  if (original === null) return { ...(hasLocal ? poster : remote), isOriginal: false, onError };
  return { status: "ready", source: platform.assetSource(original), isOriginal: true, onError };
}
