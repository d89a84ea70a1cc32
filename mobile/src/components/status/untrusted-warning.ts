import type { Engine } from "@homeward/engine";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useEngine } from "@/hooks/use-engine";
import { i18n } from "@/i18n";
import { haptics } from "@/lib/haptics";
import { confirm } from "@/stores/dialog";
import { attempt } from "@/stores/toast";

/** Cancel leaves everything stopped. The warning withdraws itself if the real computer turns up again. */
export async function warnUntrusted({ trust }: Engine): Promise<void> {
  const connection = trust.state.getState();
  if (connection.status !== "untrusted") return;

  const mended = new AbortController();
  const unsubscribe = trust.state.subscribe(({ status }) => status === "untrusted" || mended.abort());
  haptics.error();
  const forget = await confirm({
    testID: "untrusted-warning",
    icon: ShieldAlert,
    title: i18n.t(`setup:untrusted.${connection.reason}.title`),
    message: i18n.t(`setup:untrusted.${connection.reason}.body`, { name: connection.server.name }),
    confirmLabel: i18n.t("setup:untrusted.forget"),
    destructive: true,
    signal: mended.signal,
  });
  unsubscribe();
  if (forget) await trust.forget();
}

export function useUntrustedWarning(): void {
  const engine = useEngine();
  const untrusted = useStore(engine.trust.state, ({ status }) => status === "untrusted");
  useEffect(() => {
    if (untrusted) void attempt(() => warnUntrusted(engine));
  }, [engine, untrusted]);
}
