import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status/status-pill";
import { IconButton, TabHeader, TextField } from "@/components/ui";
import { useConnection } from "@/hooks/use-engine";

interface FilesHeaderProps {
  /** Null when not searching. */
  search: string | null;
  onSearch(search: string | null): void;
}

export function FilesHeader({ search, onSearch }: FilesHeaderProps) {
  const { t } = useTranslation(["files", "common"]);
  const connection = useConnection();
  if (search === null) {
    return (
      <TabHeader
        title={t("common:tabs.files")}
        subtitle={connection.status === "unpaired" ? undefined : connection.server.name}
      >
        <StatusPill />
        <IconButton
          icon={Search}
          label={t("search.label")}
          disabled={connection.status !== "online"}
          onPress={() => onSearch("")}
        />
      </TabHeader>
    );
  }
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-5 py-1">
      <TextField
        hideLabel
        autoFocus
        className="flex-1"
        label={t("search.label")}
        placeholder={t("search.label")}
        value={search}
        maxLength={255}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onSearch}
      />
      <IconButton icon={X} label={t("search.close")} onPress={() => onSearch(null)} />
    </View>
  );
}
