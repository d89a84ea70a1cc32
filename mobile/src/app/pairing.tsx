import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { CodeEntry } from "@/components/setup/code-entry";
import { ErrorState, PageHeader, Screen, SkeletonRows } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";

export default function PairingScreen() {
  const { t } = useTranslation("setup");
  const { trust } = useEngine();
  const { host, port } = useLocalSearchParams<{ host: string; port: string }>();
  // One pairing a visit, never begun again by itself: that would hand out fresh attempts.
  const {
    data: pairing,
    error,
    refetch,
  } = useQuery({
    queryKey: ["pairing", useId(), host, port],
    queryFn: () => trust.beginPairing({ host, port: Number(port) }),
    staleTime: "static",
  });

  return (
    <Screen testID="pairing" className="pt-4" header={<PageHeader title={t("pairing.header")} />}>
      {pairing ? (
        <CodeEntry pairing={pairing} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}
