import type { DiscoveredServer } from "@homeward/engine";
import { router } from "expo-router";
import BrickWall from "lucide-react-native/icons/brick-wall";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Banner, Dot, Icon, Pulse, Text } from "@/components/ui";
import { ComputerRow } from "./computer-row";

export function ServerList({ servers }: { servers: DiscoveredServer[] }) {
  const { t } = useTranslation("setup");
  return (
    <View className="gap-2">
      {servers.map((server) => (
        <View key={server.id} className="gap-2">
          <Pressable
            role="button"
            testID="server-row"
            onPress={() =>
              router.navigate({ pathname: "/pairing", params: { host: server.host, port: server.port } })
            }
            className="rounded-card border border-border bg-card active:opacity-70"
          >
            <ComputerRow
              computer={server}
              tone={server.reachable ? "success" : "warning"}
              status={t(server.reachable ? "discovery.ready" : "discovery.unreachable")}
            >
              <Icon as={ChevronRight} size={18} tone="muted" />
            </ComputerRow>
          </Pressable>
          {!server.reachable && (
            <Banner
              testID="firewall-hint"
              icon={BrickWall}
              title={t("discovery.firewallTitle")}
              body={t("discovery.firewallHint", { name: server.name, port: server.port })}
            />
          )}
        </View>
      ))}
      <View className="flex-row items-center justify-center gap-2 py-3">
        <Pulse>
          <Dot tone="accent" />
        </Pulse>
        <Text variant="secondary">{t("discovery.stillLooking")}</Text>
      </View>
    </View>
  );
}
