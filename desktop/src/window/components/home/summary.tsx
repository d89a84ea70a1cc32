import { Monitor } from "lucide-react";
import type { Overview } from "../../../admin/api";
import { cn } from "../../lib/cn";
import { statusOf } from "../../lib/status";
import { strings } from "../../strings";
import { PANEL } from "../ui/panel";

export function Summary({ overview }: { overview: Overview }) {
  const { title, hint } = statusOf(overview);
  const { files, bytes, freeBytes, driveMissing } = overview.library;
  const counters = [
    [strings.counters.files, strings.number(files)],
    [strings.counters.stored, strings.bytes(bytes)],
    [strings.counters.free, strings.bytes(freeBytes)],
  ];
  return (
    <section className={cn(PANEL, "flex flex-wrap items-center gap-x-6 gap-y-4")}>
      <div className="min-w-0 flex-[999] basis-72">
        <p className="flex items-center gap-1.5 font-medium text-accent-text text-small">
          <Monitor className="size-4 shrink-0" aria-hidden />
          <span className="truncate">{overview.name}</span>
        </p>
        <h1 className="mt-1 font-bold text-xl tracking-tight">{title}</h1>
        <p className="mt-0.5 text-muted">{hint}</p>
      </div>
      <dl className="grid flex-1 basis-85 grid-cols-3 gap-2">
        {counters.map(([label, value]) => (
          <div key={label} className="flex flex-col-reverse rounded-2xl border bg-page py-3 text-center">
            <dt className="text-muted text-xs">{label}</dt>
            <dd className="font-semibold text-base tabular-nums sm:text-lg">
              {driveMissing ? strings.counters.unknown : value}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
