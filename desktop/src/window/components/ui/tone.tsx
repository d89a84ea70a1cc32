import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { cn } from "../../lib/cn";

const TONES = {
  quiet: { colors: "bg-quiet text-muted", icon: Info },
  accent: { colors: "bg-accent-tint text-accent-text", icon: Info },
  success: { colors: "bg-success-tint text-success-text", icon: CircleCheck },
  warning: { colors: "bg-warning-tint text-warning-text", icon: TriangleAlert },
  danger: { colors: "bg-danger-tint text-danger-text", icon: CircleAlert },
};
export type Tone = keyof typeof TONES;

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span
      className={cn(
        "inline-flex items-center gap-1.5 whitespace-nowrap rounded-full px-2.5 py-0.5 font-medium text-small",
        TONES[tone].colors,
      )}
    >
      <span className="size-2 rounded-full bg-current" />
      {children}
    </span>
  );
}

export function IconTile({
  icon: Icon,
  tone = "accent",
  className,
}: {
  icon: LucideIcon;
  tone?: Tone;
  className?: string;
}) {
  return (
    <span
      className={cn("grid size-10 shrink-0 place-items-center rounded-xl", TONES[tone].colors, className)}
    >
      <Icon className="size-[45%]" aria-hidden />
    </span>
  );
}

export function Note({ tone, children }: { tone: Tone; children: ReactNode }) {
  const { colors, icon: Icon } = TONES[tone];
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={cn("flex gap-2.5 rounded-xl px-3.5 py-2.5 text-small", colors)}
    >
      <Icon className="mt-0.5 size-4 shrink-0" aria-hidden />
      <div className="wrap-anywhere min-w-0 flex-1">{children}</div>
    </div>
  );
}
