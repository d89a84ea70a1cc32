import type { JobFilter } from "@homeward/engine";
import ListX from "lucide-react-native/icons/list-x";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useBackupSummary } from "@/components/status/use-backup-summary";
import { Button, Chip, IconButton, PageHeader, Text } from "@/components/ui";
import { useEngine, useSettings } from "@/hooks/use-engine";
import { codeText } from "@/i18n/errors";
import { formatBytes, formatNumber, formatSpeed } from "@/i18n/format";
import { attempt } from "@/stores/toast";

const FILTERS: JobFilter[] = ["all", "unfinished", "failed", "done"];

export function QueueHeader() {
  const { t } = useTranslation("transfers");
  const { transfers } = useEngine();
  const { paused } = useSettings();
  const { bytesLeft, bytesPerSecond } = useStore(transfers.state);
  const pace = [
    bytesLeft > 0 && t("remaining", { size: formatBytes(bytesLeft) }),
    bytesPerSecond && formatSpeed(bytesPerSecond),
  ];
  return (
    <PageHeader title={t("title")} subtitle={pace.filter(Boolean).join(" · ")}>
      <IconButton
        testID={paused ? "resume-all" : "pause-all"}
        icon={paused ? Play : Pause}
        variant={paused ? "primary" : "secondary"}
        label={t(paused ? "resumeAll" : "pauseAll")}
        onPress={() => attempt(() => (paused ? transfers.resumeAll() : transfers.pauseAll()))}
      />
    </PageHeader>
  );
}

interface QueueFiltersProps {
  filter: JobFilter;
  onChange(filter: JobFilter): void;
  hasRows: boolean;
}

export function QueueFilters({ filter, onChange, hasRows }: QueueFiltersProps) {
  const { t } = useTranslation("transfers");
  const { transfers } = useEngine();
  const { unfinished, failed, waitingFor } = useStore(transfers.state);
  const backup = useBackupSummary();
  const counts = { all: 0, unfinished, failed, done: 0 };
  const waiting = waitingFor && unfinished > 0 ? codeText(waitingFor) : undefined;
  return (
    <View className="gap-1 py-2">
      <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
        {FILTERS.map((name) => (
          <Chip
            key={name}
            testID={`filter-${name}`}
            label={
              counts[name] > 0 ? `${t(`filter.${name}`)} ${formatNumber(counts[name])}` : t(`filter.${name}`)
            }
            selected={name === filter}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
      {waiting && waiting !== backup.detail && (
        <Text variant="secondary" tone="warning">
          {waiting}
        </Text>
      )}
      {filter === "done" && hasRows && (
        <Button
          testID="clear-finished"
          variant="secondary"
          icon={ListX}
          label={t("clearFinished")}
          onPress={() => attempt(() => transfers.clearFinished())}
        />
      )}
      {filter === "failed" && failed > 1 && backup.action !== "retry" && (
        <Button
          testID="retry-all"
          variant="secondary"
          label={t("retryAll")}
          onPress={() => attempt(() => transfers.retryFailed())}
        />
      )}
    </View>
  );
}
