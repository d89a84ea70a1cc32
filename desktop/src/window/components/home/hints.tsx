import { ChevronDown, CircleHelp } from "lucide-react";
import type { Overview } from "../../../admin/api";
import { cn } from "../../lib/cn";
import { strings } from "../../strings";
import { PANEL } from "../ui/panel";

const words = strings.hints;

export function Hints({ os, port }: Pick<Overview, "os" | "port">) {
  const hints = [
    [words.firewall, words.firewallHint(os, port)],
    [words.guest, words.guestHint],
  ];
  return (
    <details className={cn(PANEL, "group p-0")}>
      <summary className="flex cursor-pointer list-none items-center gap-2.5 rounded-3xl px-5 py-4 font-medium [&::-webkit-details-marker]:hidden">
        <CircleHelp className="size-4 shrink-0 text-accent-text" aria-hidden />
        {words.title}
        <ChevronDown className="ml-auto size-4 shrink-0 text-muted group-open:rotate-180" aria-hidden />
      </summary>
      <dl className="grid gap-3 px-5 pb-5 text-small">
        {hints.map(([title, hint]) => (
          <div key={title}>
            <dt className="font-semibold">{title}</dt>
            <dd className="text-muted">{hint}</dd>
          </div>
        ))}
      </dl>
    </details>
  );
}
