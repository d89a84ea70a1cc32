import { Tabs } from "expo-router/js-tabs";
import Folder from "lucide-react-native/icons/folder";
import Images from "lucide-react-native/icons/images";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui";
import { useNotificationTaps } from "@/hooks/use-app-lifecycle";
import { useTheme } from "@/hooks/use-theme";

const TABS = [
  { route: "index", name: "photos", icon: Images },
  { route: "files", name: "files", icon: Folder },
  { route: "settings", name: "settings", icon: Settings },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useNotificationTaps();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: "Inter_600SemiBold",
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {
          height: 58 + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.card,
          borderColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => <Icon as={icon} size={22} tone={focused ? "accent" : "muted"} />,
          }}
        />
      ))}
    </Tabs>
  );
}
