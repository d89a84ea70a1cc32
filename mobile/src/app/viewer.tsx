import { useLocalSearchParams } from "expo-router";
import { ViewerScreen } from "@/components/viewer/viewer-screen";

export default function ViewerRoute() {
  const { index } = useLocalSearchParams<{ index?: string }>();
  return <ViewerScreen startIndex={Number.parseInt(index ?? "", 10) || 0} />;
}
