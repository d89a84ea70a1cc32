import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/status/offline-banner";
import { Button, EmptyState, ErrorState, goBack, PageHeader, Screen, SkeletonRows } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-engine";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { errorText } from "@/i18n/errors";
import { Figure, HeldBack } from "./parts";
import { Checking, Confirmation, Estimate } from "./steps";
import { useFreeUp } from "./use-free-up";

/** For everything that is backed up, or for `assetIds` alone. */
export function FreeUpScreen({ assetIds }: { assetIds?: string[] }) {
  const { t } = useTranslation(["free-up", "common"]);
  const online = useIsOnline();
  const { state, check, remove } = useFreeUp(assetIds);
  const estimate = useEngineQuery("media", ["free-up"], ({ freeUp }) => freeUp.estimate(), {
    enabled: state.step === "estimate",
  });
  const close = { label: t("common:done"), variant: "secondary", onPress: goBack } as const;

  function present(): { body: ReactNode; action?: ComponentProps<typeof Button> } {
    switch (state.step) {
      case "estimate": {
        const { data, error, refetch } = estimate;
        if (!data) return { body: error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows /> };
        const action = { label: t("estimate.action"), disabled: !online, onPress: check };
        return { body: <Estimate {...data} />, action: data.count > 0 ? action : close };
      }
      case "checking":
      case "removing":
        return { body: <Checking {...state} />, action: { ...close, label: t("common:cancel") } };
      case "confirm": {
        const count = state.proof.proven.length;
        const action = {
          label: t("confirm.action", { count }),
          disabled: !online,
          onPress: () => remove(state.proof),
        };
        return { body: <Confirmation proof={state.proof} />, action: count > 0 ? action : close };
      }
      case "done":
        return {
          body: (
            <>
              <Figure
                icon={CircleCheck}
                tone="success"
                bytes={state.bytes}
                caption={t("done.caption", { count: state.count })}
              />
              <HeldBack items={state.heldBack} />
            </>
          ),
          action: { ...close, variant: "primary" },
        };
      case "failed":
        return {
          body: (
            <EmptyState icon={CircleAlert} tone="danger" title={t("failed")} body={errorText(state.error)} />
          ),
          action: { label: t("common:tryAgain"), onPress: check },
        };
    }
  }

  const { body, action } = present();
  return (
    <Screen
      testID="free-up"
      header={<PageHeader title={t(assetIds ? "selectionTitle" : "title")} />}
      footer={action && <Button key={state.step} testID="free-up-action" size="large" {...action} />}
    >
      <OfflineBanner />
      {body}
    </Screen>
  );
}
