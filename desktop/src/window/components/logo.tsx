import { LOGO } from "@homeward/theme";
import { cn } from "../lib/cn";

export function Logo({ className }: { className: string }) {
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      className={cn("shrink-0 rounded-[26%] fill-none stroke-white", className)}
      style={{ background: `linear-gradient(${LOGO.ground.join()})` }}
      strokeWidth={LOGO.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {LOGO.paths.map((path) => (
        <path key={path} d={path} />
      ))}
    </svg>
  );
}
