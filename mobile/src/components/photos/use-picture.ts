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

  const leased = useLease(original === null ? `${size}/${assetId}/${sha256}` : null, async (signal) => {
    const poster = assetId === null ? null : await pictures.localPoster(assetId, signal).catch(() => null);
    return poster ?? (sha256 === null ? null : pictures.load(sha256, size, signal));
  });

  const onError = () => setUndrawable(item.localAssetId);
  if (original === null) return { ...leased, isOriginal: false, onError };
  return { status: "ready", source: platform.assetSource(original), isOriginal: true, onError };
}
