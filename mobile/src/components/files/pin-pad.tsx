import { hasCode, PIN_LOCKOUT_MS } from "@homeward/protocol";
import { useIsFocused } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Timer from "lucide-react-native/icons/timer";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";
import { CodeCells, type CodeCellsHandle, IconTile, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-engine";
import { useNow } from "@/hooks/use-now";
import { errorText } from "@/i18n/errors";
import { formatClock } from "@/i18n/format";
import { haptics } from "@/lib/haptics";

/** When each folder takes PINs again, so that the countdown outlasts the pad. The computer enforces it. */
const useLockouts = create<ReadonlyMap<string, number>>(() => new Map());

interface PinPadProps {
  folder: string;
  title: string;
  body: string;
  /** A refusal is shown under the cells: an error, or a sentence that it resolves to. */
  onPin(pin: string): Promise<unknown>;
}

export function PinPad({ folder, title, body, onPin }: PinPadProps) {
  const { t } = useTranslation("files");
  const online = useIsOnline();
  const focused = useIsFocused();
  const cells = useRef<CodeCellsHandle>(null);
  const checking = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);
  useNow(500);
  const waitMs = useLockouts((lockouts) => lockouts.get(folder) ?? 0) - Date.now();
  const blocked = waitMs > 0;

  function explain(error: unknown): string | null {
    if (hasCode(error, "too_many_pins")) {
      const until = Date.now() + (error.details.retryAfterMs ?? PIN_LOCKOUT_MS);
      useLockouts.setState((lockouts) => new Map(lockouts).set(folder, until), true);
      return null;
    }
    const left = hasCode(error, "wrong_pin") ? error.details.attemptsLeft : undefined;
    return left === undefined ? errorText(error) : t("pin.wrong", { count: left });
  }

  async function submit(pin: string) {
    if (checking.current) return;
    checking.current = true;
    const refusal = await onPin(pin).catch(explain);
    checking.current = false;
    if (refusal !== undefined) haptics.error();
    setProblem(typeof refusal === "string" ? refusal : null);
    cells.current?.clear();
  }

  return (
    <View testID="pin-pad" className="items-center gap-2 pt-5">
      <IconTile icon={blocked ? Timer : Lock} tone={blocked ? "danger" : "accent"} size={56} round />
      <Text role="heading" aria-live="polite" variant="title" className="mt-2 text-center">
        {blocked ? t("pin.blockedTitle") : title}
      </Text>
      <Text tone="muted" tabular={blocked} className="max-w-xs text-center">
        {blocked
          ? t("pin.blockedBody", { time: formatClock(Math.ceil(waitMs / 1000)) })
          : online
            ? body
            : t("pin.offline")}
      </Text>
      {!blocked && online && focused && (
        <View className="mt-4 gap-3 self-stretch">
          <CodeCells
            ref={cells}
            secret
            length={4}
            testID="pin"
            label={t("pin.label")}
            invalid={problem !== null}
            onComplete={submit}
          />
          <Text role="alert" variant="secondary" tone="danger" className="min-h-5 text-center">
            {problem}
          </Text>
        </View>
      )}
    </View>
  );
}
