import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleOff from "lucide-react-native/icons/circle-off";
import Clock from "lucide-react-native/icons/clock";
import Images from "lucide-react-native/icons/images";
import Pause from "lucide-react-native/icons/pause";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button, Card, Icon, IconTile, ProgressBar, Text } from "@/components/ui";
import { useBackupStatus } from "@/hooks/use-engine";
import { useNow } from "@/hooks/use-now";
import { formatAgo, formatDuration } from "@/i18n/format";
import { cn } from "@/lib/cn";
import type { BackupSummary } from "./describe-backup";
import { LimitedAccessBanner } from "./limited-access-banner";
import { useBackupAction, useBackupSummary } from "./use-backup-summary";

const ICONS: Record<BackupSummary["kind"], LucideIcon> = {
  stopped: ShieldAlert,
  paused: Pause,
  off: CircleOff,
  waiting: Clock,
  checking: RefreshCw,
  working: ArrowUp,
  failed: CircleAlert,
  empty: Images,
  partial: Images,
  done: ShieldCheck,
};

/** "Am I backed up?": when it last finished, what is waiting, why, and what to do. */
export function BackupStatusCard({ className }: { className?: string }) {
  const { t } = useTranslation(["backup", "common"]);
  const { total, synced, failed, inCloud, deleted, secondsLeft, lastFinishedAt, access } = useBackupStatus();
  const { kind, tone, title, detail, action } = useBackupSummary();
  const offer = useBackupAction();
  const now = useNow(30_000);
  const counts = t("counts", { synced, total });

  return (
    <Card testID="backup-status" className={cn("gap-3", className)}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={ICONS[kind]} size={44} tone={tone} round />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" tabular>
            {title}
          </Text>
          <Text variant="secondary">
            {lastFinishedAt === null
              ? t(kind === "working" ? "firstBackup" : "neverFinished")
              : t("lastFinished", { when: formatAgo(lastFinishedAt, now) })}
          </Text>
        </View>
      </View>
      {total > 0 && (
        <View className="gap-1.5">
          <ProgressBar value={synced / total} tone={tone === "danger" ? "muted" : tone} label={counts} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="meta" tabular>
              {counts}
            </Text>
            {kind === "working" && secondsLeft !== null && (
              <Text variant="meta" tabular>
                {t("common:time.left", { duration: formatDuration(secondsLeft) })}
              </Text>
            )}
          </View>
        </View>
      )}
      {detail ? (
        <Text variant="secondary" tone="default">
          {detail}
        </Text>
      ) : null}
      {inCloud > 0 && <Text variant="secondary">{t("inCloud", { count: inCloud })}</Text>}
      {access === "limited" && <LimitedAccessBanner />}
      {action && <Button testID="backup-action" variant="secondary" {...offer(action)} />}
      {failed + deleted > 0 && (
        <View className="-mx-3.5 -mb-3.5">
          {failed > 0 && <ListLink href="/problems" testID="open-problems" label={t("seeProblems")} />}
          {deleted > 0 && (
            <ListLink href="/skipped" testID="open-skipped" label={t("deleted", { count: deleted })} />
          )}
        </View>
      )}
    </Card>
  );
}

function ListLink({ href, label, testID }: { href: Href; label: string; testID: string }) {
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => router.push(href)}
      className="min-h-11 flex-row items-center gap-2 border-border border-t px-3.5 py-2 active:opacity-70"
    >
      <Text className="flex-1 font-medium text-sm">{label}</Text>
      <Icon as={ChevronRight} size={16} tone="muted" />
    </Pressable>
  );
}
