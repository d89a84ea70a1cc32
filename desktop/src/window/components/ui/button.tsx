import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentProps } from "react";
import { cn } from "../../lib/cn";

const button = cva(
  "inline-flex h-9 shrink-0 cursor-pointer items-center justify-center gap-2 whitespace-nowrap rounded-xl px-3.5 font-medium text-small transition-colors active:opacity-70 disabled:pointer-events-none disabled:opacity-50 [&_svg]:size-4 [&_svg]:shrink-0",
  {
    variants: {
      variant: {
        primary: "bg-accent font-semibold text-on-accent hover:brightness-110",
        outline: "border bg-page hover:bg-quiet",
        ghost: "text-muted hover:bg-quiet hover:text-foreground",
        danger: "border border-danger-text/25 bg-danger-tint text-danger-text hover:border-danger-text",
      },
    },
    defaultVariants: { variant: "outline" },
  },
);

export function Button({
  variant,
  className,
  ...props
}: ComponentProps<"button"> & VariantProps<typeof button>) {
  return <button type="button" className={cn(button({ variant }), className)} {...props} />;
}
