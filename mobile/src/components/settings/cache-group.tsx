import { BYTES_PER_MB, type CacheKind } from "@homeward/engine";
import { ACCENTS, type AccentName } from "@homeward/theme";
import { useMutation } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button, SettingsGroup, Text } from "@/components/ui";
import { useEngine, useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { useTheme } from "@/hooks/use-theme";
import { formatBytes, formatMegabytes } from "@/i18n/format";
import { attempt, toast } from "@/stores/toast";
import { PickerRow } from "./picker-row";

const LIMITS_MB = [100, 250, 500, 1000, 2000, 5000];
const KINDS: { kind: CacheKind; hue: AccentName }[] = [
  { kind: "thumbnail", hue: "teal" },
  { kind: "preview", hue: "blue" },
  { kind: "poster", hue: "violet" },
  { kind: "file", hue: "orange" },
  { kind: "share", hue: "pink" },
];

const limitText = (megabytes: number) => formatBytes(megabytes * BYTES_PER_MB);

export function CacheGroup() {
  const { t } = useTranslation("settings");
  const { cacheLimitMB } = useSettings();
  const update = useUpdateSettings();
  return (
    <SettingsGroup title={t("cache.title")} note={t("cache.note")}>
      <CacheUsage />
      <PickerRow
        testID="cache-limit"
        icon={Gauge}
        label={t("cache.limit")}
        explanation={t("cache.limitHint")}
        options={LIMITS_MB.map((value) => ({ value, label: limitText(value) }))}
        value={cacheLimitMB}
        shown={limitText(cacheLimitMB)}
        onChange={(value) => update({ cacheLimitMB: value })}
      />
    </SettingsGroup>
  );
}

function CacheUsage() {
  const { t } = useTranslation("settings");
  const { cache } = useEngine();
  const { scheme } = useTheme();
  const { bytes, byKind } = useStore(cache.state);
  const clear = useMutation({
    mutationFn: () => cache.clear(),
    onSuccess: () => toast.show(t("cache.cleared")),
    onError: toast.error,
  });
  useFocusEffect(useCallback(() => void attempt(() => cache.reconcile()), [cache]));

  const parts = KINDS.filter(({ kind }) => byKind[kind] > 0).map(({ kind, hue }) => ({
    kind,
    backgroundColor: ACCENTS[hue][scheme].fill,
  }));
  return (
    <View className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="meta">{t("cache.size")}</Text>
          <Text testID="cache-size" variant="title" tabular>
            {formatMegabytes(bytes)}
          </Text>
        </View>
        <Button
          testID="cache-clear"
          variant="secondary"
          className="min-w-20"
          label={t("cache.clear")}
          busy={clear.isPending}
          onPress={() => clear.mutate()}
        />
      </View>
      {parts.length > 0 && (
        <View className="gap-1.5">
          <View className="mb-1.5 h-2 flex-row gap-0.5 overflow-hidden rounded-full">
            {parts.map(({ kind, backgroundColor }) => (
              <View key={kind} className="min-w-1" style={{ flex: byKind[kind] / bytes, backgroundColor }} />
            ))}
          </View>
          {parts.map(({ kind, backgroundColor }) => (
            <View key={kind} testID={`cache-kind-${kind}`} className="flex-row items-center gap-2">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
              <Text className="flex-1 text-sm">{t(`cache.kinds.${kind}`)}</Text>
              <Text variant="secondary" tabular>
                {formatBytes(byKind[kind])}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
