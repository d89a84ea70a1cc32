import { useLocalSearchParams } from "expo-router";
import { useChosenAssets } from "@/components/free-up/chosen-assets";
import { FreeUpScreen } from "@/components/free-up/free-up-screen";

export default function FreeUpRoute() {
  const { scope } = useLocalSearchParams<{ scope?: "chosen" }>();
  const { assetIds } = useChosenAssets();
  return <FreeUpScreen assetIds={scope === "chosen" ? assetIds : undefined} />;
}
