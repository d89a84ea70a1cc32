import type { JobProgress, JobState, TransferJob } from "@homeward/engine";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Card, IconButton, IconTile, Pill, ProgressBar, Text, type Tone } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { codeText } from "@/i18n/errors";
import { formatBytes, formatDuration, formatSpeed, localDate } from "@/i18n/format";
import { attempt } from "@/stores/toast";

const ACTION_ICONS = { pause: Pause, resume: Play, cancel: X, retry: RotateCw };

const ACTIONS: Record<JobState, (keyof typeof ACTION_ICONS)[]> = {
  queued: ["pause", "cancel"],
  running: ["pause", "cancel"],
  paused: ["resume", "cancel"],
  failed: ["retry", "cancel"],
  cancelled: ["retry"],
  done: [],
};

const TONES = {
  queued: "muted",
  hashing: "muted",
  uploading: "accent",
  downloading: "accent",
  paused: "warning",
  done: "success",
  failed: "danger",
  cancelled: "muted",
} satisfies Record<string, Tone>;

function stageOf(job: TransferJob, live: JobProgress | undefined): keyof typeof TONES {
  if (live?.stage === "hashing") return "hashing";
  if (live || job.state === "running") return job.direction === "up" ? "uploading" : "downloading";
  return job.state;
}

/** Each row watches its own progress, so a tick redraws only the jobs that are running. */
export const JobRow = memo(function JobRow({ job }: { job: TransferJob }) {
  const { t } = useTranslation(["transfers", "common"]);
  const { transfers } = useEngine();
  const live = useStore(transfers.state, ({ running }) => running[job.id]);

  const state = live ? "running" : job.state;
  const stage = stageOf(job, live);
  const tone = TONES[stage];
  const name = job.name || t("lockedFile");
  const bytesDone = live?.bytesDone ?? job.bytesDone;
  const size = formatBytes(job.sizeBytes);
  const underWay = state === "running" || (bytesDone > 0 && (state === "queued" || state === "paused"));
  const pace = [
    live?.bytesPerSecond ? formatSpeed(live.bytesPerSecond) : null,
    live?.secondsLeft ? t("common:time.left", { duration: formatDuration(live.secondsLeft) }) : null,
  ];

  return (
    <Card testID={`job-${state}`} className="mb-2 gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <View accessible role="img" aria-label={t(job.direction)}>
          <IconTile icon={job.direction === "up" ? ArrowUp : ArrowDown} size={40} tone={tone} />
        </View>
        <View className="flex-1 gap-1">
          <Text numberOfLines={1} ellipsizeMode="middle" className="font-semibold">
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Pill
              small
              tone={tone}
              label={job.outcome === "held" ? t("alreadyThere") : t(`state.${stage}`)}
            />
            {!underWay && (job.sizeBytes > 0 || state === "done") && (
              <Text variant="meta" tabular>
                {size}
              </Text>
            )}
          </View>
        </View>
        <View className="-my-1 -mr-1.5 -ml-2 flex-row">
          {ACTIONS[state].map((action) => (
            <IconButton
              key={action}
              variant="ghost"
              tone={action === "cancel" ? "muted" : "default"}
              icon={ACTION_ICONS[action]}
              label={t(`action.${action}`, { name })}
              onPress={() => attempt(() => transfers[action](job.id))}
            />
          ))}
        </View>
      </View>
      {underWay && (
        <View className="gap-1.5">
          <ProgressBar value={bytesDone / job.sizeBytes} tone={tone} label={name} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="meta" tabular>
              {t("progress", { done: formatBytes(bytesDone), total: size })}
            </Text>
            <Text variant="meta" tabular>
              {pace.filter(Boolean).join(" · ")}
            </Text>
          </View>
        </View>
      )}
      {state === "failed" && (
        <View className="gap-0.5 rounded-lg bg-danger-tint px-3 py-2">
          <Text variant="meta" tone="danger">
            {codeText(job.error ?? "internal")}
          </Text>
          {job.retryAt !== null && (
            <Text variant="meta">{t("retriesAt", { time: localDate(job.retryAt).format("LT") })}</Text>
          )}
        </View>
      )}
    </Card>
  );
});
