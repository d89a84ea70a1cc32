import type { RemoteEntry } from "@homeward/protocol";
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PageHeader, Screen } from "@/components/ui";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useEngine } from "@/hooks/use-engine";
import { haptics } from "@/lib/haptics";
import { toast } from "@/stores/toast";
import { PinPad } from "./pin-pad";

/** Sets a PIN on an open folder, asking twice, or removes that of a locked one. */
export function PinPage({
  folder: { path, name, locked },
  onClose,
}: {
  folder: RemoteEntry;
  onClose(): void;
}) {
  const { t } = useTranslation("files");
  const { locks } = useEngine();
  const [first, setFirst] = useState<string | null>(null);
  useBackHandler(true, onClose);

  function finish(message: string) {
    haptics.success();
    toast.show(message);
    onClose();
  }

  async function clear(pin: string) {
    await locks.setPin(path, null, pin);
    finish(t("pin.cleared"));
  }

  async function set(pin: string) {
    if (first === null) return setFirst(pin);
    if (pin !== first) {
      setFirst(null);
      return t("pin.mismatch");
    }
    await locks.setPin(path, pin);
    void Image.clearMemoryCache();
    finish(t("pin.set"));
  }

  const step = first === null ? "choose" : "repeat";
  return (
    <Screen
      inTabs
      header={
        <PageHeader title={t(locked ? "menu.clearPin" : "menu.setPin")} subtitle={name} onBack={onClose} />
      }
    >
      {locked ? (
        <PinPad
          folder={path}
          title={t("pin.unlockTitle")}
          body={t("pin.clearBody", { name })}
          onPin={clear}
        />
      ) : (
        <PinPad folder={path} title={t(`pin.${step}Title`)} body={t(`pin.${step}Body`)} onPin={set} />
      )}
    </Screen>
  );
}
