import type { LucideIcon } from "lucide-react";
import { type ReactNode, useId } from "react";
import { cn } from "../../lib/cn";
import { IconTile } from "./tone";

export const PANEL = "min-w-0 rounded-3xl border bg-card/85 p-5";

interface PanelProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Panel({ title, hint, action, className, children }: PanelProps) {
  const id = useId();
  return (
    <section aria-labelledby={id} className={cn(PANEL, "flex flex-col gap-4", className)}>
      <header className="flex flex-wrap items-start justify-between gap-x-4 gap-y-3">
        <div className="min-w-0 flex-1 basis-52">
          <h2 id={id} className="font-semibold text-base">
            {title}
          </h2>
          {hint && <p className="wrap-anywhere mt-0.5 text-muted text-small">{hint}</p>}
        </div>
        {action}
      </header>
      {children}
    </section>
  );
}

interface RowProps {
  as?: "li" | "div";
  tile: ReactNode;
  title: string;
  detail?: ReactNode;
  /** The controls at its end. */
  children?: ReactNode;
}

export function Row({ as: Tag = "li", tile, title, detail, children }: RowProps) {
  return (
    <Tag className="flex flex-wrap items-center gap-3 rounded-2xl border bg-page p-3.5">
      {tile}
      <div className="min-w-0 flex-1 basis-36">
        <p className="wrap-anywhere line-clamp-2 font-semibold" title={title}>
          <bdi>{title}</bdi>
        </p>
        {detail && <div className="wrap-anywhere text-muted text-small">{detail}</div>}
      </div>
      {children && <div className="ml-auto flex items-center gap-2">{children}</div>}
    </Tag>
  );
}

export function EmptyState({ icon, title, hint }: { icon: LucideIcon; title: string; hint: string }) {
  return (
    <div className="flex flex-1 flex-col items-center justify-center rounded-2xl border border-outline/40 border-dashed px-6 py-8 text-center">
      <IconTile icon={icon} className="size-14 rounded-full" />
      <p className="mt-3 font-semibold text-title">{title}</p>
      <p className="mt-1 max-w-80 text-muted text-small">{hint}</p>
    </div>
  );
}
