import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button, Sheet } from "@/components/ui";
import { formatNumber } from "@/i18n/format";
import { ByteProgress } from "./byte-progress";
import type { Handoff } from "./use-handoff";

/** A file that is ready sooner than this opens with no sheet flashing by. */
const QUIET_MS = 400;

export function HandoffProgress({ handoff }: { handoff: Handoff }) {
  const { t } = useTranslation(["files", "common"]);
  const progress = useStore(handoff.preparing);
  const busy = progress !== null;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!busy) return setSlow(false);
    const timer = setTimeout(setSlow, QUIET_MS, true);
    return () => clearTimeout(timer);
  }, [busy]);

  const position =
    progress && progress.files > 1
      ? t("download.progress", { done: formatNumber(progress.file + 1), total: formatNumber(progress.files) })
      : undefined;
  return (
    <Sheet
      testID="handoff"
      open={busy && slow}
      onClose={handoff.cancel}
      title={t("download.preparing")}
      subtitle={position}
    >
      <ByteProgress
        label={progress?.name ?? ""}
        bytesDone={progress?.bytesDone ?? 0}
        sizeBytes={progress?.sizeBytes ?? 0}
      />
      <Button variant="secondary" label={t("common:cancel")} className="mt-4" onPress={handoff.cancel} />
    </Sheet>
  );
}
