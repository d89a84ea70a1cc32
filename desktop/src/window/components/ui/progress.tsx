import { Progress as Primitive } from "radix-ui";

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const percent = total > 0 ? Math.min(100, (100 * done) / total) : 0;
  return (
    <Primitive.Root
      aria-label={label}
      value={Math.round(percent)}
      className="h-1 overflow-hidden rounded-full bg-outline/25"
    >
      <Primitive.Indicator
        className="h-full min-w-1 rounded-full bg-accent duration-500 motion-safe:transition-[width]"
        style={{ width: `${percent}%` }}
      />
    </Primitive.Root>
  );
}
