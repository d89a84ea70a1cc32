import type { Pairing } from "@homeward/engine";
import { fingerprintGroups, PAIRING_ATTEMPTS } from "@homeward/protocol";
import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import {
  Card,
  CodeCells,
  type CodeCellsHandle,
  EmptyState,
  goBack,
  Icon,
  Pulse,
  Text,
} from "@/components/ui";
import { codeText } from "@/i18n/errors";
import { haptics } from "@/lib/haptics";
import { useSetup } from "@/stores/setup";
import { Headline } from "./setup-parts";

export function CodeEntry({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation("setup");
  const state = useStore(pairing.state);
  const cells = useRef<CodeCellsHandle>(null);
  const refusal = state.step === "awaiting_code" && state.error ? { ...state, error: state.error } : null;

  useLayoutEffect(() => {
    if (state.step === "awaiting_code" && state.error) cells.current?.clear();
  }, [state]);

  async function submit(code: string) {
    useSetup.setState({ albumsDue: true });
    const { step } = await pairing.submit(code);
    haptics[step === "paired" ? "success" : "error"]();
  }

  if (state.step === "blocked") {
    const tooMany = state.error === "wrong_code";
    return (
      <EmptyState
        testID="pairing-blocked"
        icon={ShieldAlert}
        tone="danger"
        title={t(tooMany ? "pairing.tooMany" : "pairing.blocked")}
        body={tooMany ? t("pairing.tooManyBody") : codeText(state.error)}
        action={{ testID: "back-to-discovery", label: t("pairing.backToDiscovery"), onPress: goBack }}
      />
    );
  }
  return (
    <>
      <Headline
        title={t("pairing.title")}
        body={t("pairing.body", { name: pairing.server.name })}
        className="mb-2"
      />
      <CodeCells
        ref={cells}
        testID="pairing-code"
        length={6}
        label={t("pairing.codeLabel")}
        invalid={refusal !== null}
        disabled={state.step !== "awaiting_code"}
        onComplete={submit}
      />
      <View aria-live="polite" className="min-h-[18px] gap-0.5">
        {state.step === "checking" && (
          <Pulse>
            <Text variant="secondary" className="text-center">
              {t("pairing.checking")}
            </Text>
          </Pulse>
        )}
        {refusal && (
          <Text role="alert" testID="pairing-error" variant="secondary" tone="danger" className="text-center">
            {codeText(refusal.error)}
          </Text>
        )}
        {refusal && refusal.attemptsLeft < PAIRING_ATTEMPTS && (
          <Text testID="pairing-attempts" tone="danger" className="text-center font-semibold text-sm">
            {t("pairing.attemptsLeft", { count: refusal.attemptsLeft })}
          </Text>
        )}
      </View>
      <FingerprintCard fingerprint={pairing.server.fingerprint} />
    </>
  );
}

function FingerprintCard({ fingerprint }: { fingerprint: string }) {
  const { t } = useTranslation("setup");
  const groups = fingerprintGroups(fingerprint);
  const lines = [0, 4, 8, 12].map((start) => groups.slice(start, start + 4).join(" "));
  return (
    <Card className="items-center gap-2.5">
      <View className="flex-row items-center gap-1.5">
        <Icon as={Fingerprint} size={14} tone="muted" />
        <Text variant="caption">{t("pairing.fingerprint")}</Text>
      </View>
      <Text
        selectable
        testID="fingerprint"
        variant="mono"
        maxFontSizeMultiplier={1.3}
        className="text-md leading-6 tracking-wider"
      >
        {lines.join("\n")}
      </Text>
      <Text variant="meta" className="text-center">
        {t("pairing.fingerprintHint")}
      </Text>
    </Card>
  );
}
