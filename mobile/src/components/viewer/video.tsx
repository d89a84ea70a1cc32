import type { MediaItem } from "@homeward/engine";
import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import { useEffect, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ByteProgress } from "@/components/files/byte-progress";
import { mediaFile } from "@/components/files/outgoing-file";
import { useLease } from "@/components/photos/use-lease";
import { Button } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { errorText } from "@/i18n/errors";
import { Notice } from "./notice";

interface VideoProps {
  item: MediaItem;
  /** The controls stand outside the stage, clear of its gestures. */
  onPlayer(player: VideoPlayer | null): void;
}

/** Brings the file to the phone if need be, then plays it. Leaving the page stops both. */
export function Video({ item, onPlayer }: VideoProps) {
  const { t } = useTranslation(["viewer", "common"]);
  const { downloads } = useEngine();
  const [progress, setProgress] = useState({ bytesDone: 0, sizeBytes: 0 });
  const file = useLease(item.id, (_id, signal) =>
    mediaFile(item).open(downloads, {
      signal,
      onProgress: (bytesDone, sizeBytes) => setProgress({ bytesDone, sizeBytes }),
    }),
  );

  if (file.status === "ready") return <Playback key={file.source} source={file.source} onPlayer={onPlayer} />;
  if (file.status === "failed") {
    return (
      <Notice message={errorText(file.error)}>
        <Button variant="secondary" label={t("common:tryAgain")} onPress={file.retry} />
      </Notice>
    );
  }
  return (
    <Notice>
      <ByteProgress label={t("video.loading")} {...progress} />
    </Notice>
  );
}

function Playback({ source, onPlayer }: Pick<VideoProps, "onPlayer"> & { source: string }) {
  const { t } = useTranslation("viewer");
  const player = useVideoPlayer(source, (created) => {
    created.timeUpdateEventInterval = 0.25;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => {
    if (status === "error") onPlayer(null);
  }, [status, onPlayer]);
  useEffect(() => {
    const loading = player.addListener("statusChange", (now) => beginIfReady(now.status));
    function beginIfReady(current: VideoPlayerStatus) {
      if (current !== "readyToPlay") return;
      loading.remove();
      player.play();
      onPlayer(player);
    }
    beginIfReady(player.status);
    return () => loading.remove();
  }, [player, onPlayer]);
  // A layout effect ends before the hook above releases the player, which must be paused first.
  useLayoutEffect(
    () => () => {
      player.pause();
      player.timeUpdateEventInterval = 0;
      onPlayer(null);
    },
    [player, onPlayer],
  );

  if (status === "error") return <Notice message={t("video.unplayable")} />;
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {/* A texture, since Android's default surface neither slides nor fades with its page. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        playsInline
        style={{ width: "100%", height: "100%" }}
      />
    </View>
  );
}
