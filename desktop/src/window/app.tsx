import { HardDrive, House, Settings, Trash2 } from "lucide-react";
import { Tabs } from "radix-ui";
import { Logo } from "./components/logo";
import { Pill } from "./components/ui/tone";
import { useAdmin } from "./lib/admin";
import { statusOf } from "./lib/status";
import { strings } from "./strings";
import { AwayView } from "./views/away";
import { HomeView } from "./views/home";
import { LibraryView } from "./views/library";
import { SettingsView } from "./views/settings";
import { TrashView } from "./views/trash";

const DESTINATIONS = [
  { name: "home", Icon: House, View: HomeView },
  { name: "library", Icon: HardDrive, View: LibraryView },
  { name: "trash", Icon: Trash2, View: TrashView },
  { name: "settings", Icon: Settings, View: SettingsView },
] as const;

export function App() {
  const { data: overview, error } = useAdmin("overview", { refetchInterval: 1000 });
  if (error) return <AwayView error={error} />;
  if (!overview) return null;
  const status = statusOf(overview);
  return (
    <Tabs.Root defaultValue="home">
      <header className="sticky top-0 z-10 border-b bg-page/80 backdrop-blur">
        <div className="mx-auto flex h-11 max-w-305 items-center gap-2.5 px-3 sm:px-5">
          <Logo className="size-6.5" />
          <span className="font-semibold text-title tracking-tight max-sm:sr-only">{strings.name}</span>
          <span role="status" className="flex">
            <Pill tone={status.tone}>{status.word}</Pill>
          </span>
          <Tabs.List aria-label={strings.destinations.label} className="ml-auto flex sm:gap-1">
            {DESTINATIONS.map(({ name, Icon }) => (
              <Tabs.Trigger
                key={name}
                value={name}
                className="flex h-9 cursor-pointer items-center gap-1.5 rounded-xl px-2.5 font-medium text-muted text-small -outline-offset-2 transition-colors hover:text-foreground data-[state=active]:bg-accent-tint data-[state=active]:text-accent-text sm:px-3"
              >
                <Icon className="size-4" aria-hidden />
                <span className="max-sm:sr-only">{strings.destinations[name]}</span>
              </Tabs.Trigger>
            ))}
          </Tabs.List>
        </div>
      </header>
      <main className="mx-auto max-w-305 p-3 sm:p-5">
        {DESTINATIONS.map(({ name, View }) => (
          <Tabs.Content key={name} value={name} tabIndex={-1} className="flex flex-col gap-5 outline-none">
            <View overview={overview} />
          </Tabs.Content>
        ))}
      </main>
    </Tabs.Root>
  );
}
