import type { MediaItem } from "@homeward/engine";
import { Image, type ImageProps } from "expo-image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePicture } from "@/components/photos/use-picture";
import { errorText } from "@/i18n/errors";
import { Notice } from "./notice";
import type { Size } from "./zoom";

const LAYER = {
  contentFit: "contain",
  cachePolicy: "none",
  style: StyleSheet.absoluteFill,
} satisfies ImageProps;

interface StillProps {
  item: MediaItem;
  zoomed?: boolean;
  /** Hears of the picture's shape as drawn, which the records may not know. */
  onShape?(size: Size): void;
}

/** The thumbnail at once, the sharp picture over it, and every pixel of the phone's own copy while zoomed. */
export function Still({ item, zoomed, onShape }: StillProps) {
  const { t } = useTranslation("viewer");
  const small = usePicture(item, "thumbnail");
  const sharp = usePicture(item, "preview");
  const [shape, setShape] = useState<Size>();
  useEffect(() => shape && onShape?.(shape), [shape, onShape]);

  const blank = !item.isVideo && small.status !== "ready" && small.status !== "loading";
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {!small.isOriginal && <Image {...LAYER} source={small.source} onError={small.onError} />}
      <Image
        {...LAYER}
        testID="viewer-picture"
        source={sharp.source}
        transition={120}
        onError={sharp.onError}
        onLoad={({ source: { width, height } }) => setShape({ width, height })}
      />
      {zoomed && sharp.isOriginal && <Image {...LAYER} source={sharp.source} allowDownscaling={false} />}
      {blank && sharp.status === "none" && <Notice message={t("noPreview")} />}
      {blank && sharp.status === "failed" && <Notice message={errorText(sharp.error)} />}
    </View>
  );
}
