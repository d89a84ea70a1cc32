import { Switch as Primitive } from "radix-ui";
import type { ComponentProps } from "react";

export function Switch(props: ComponentProps<typeof Primitive.Root>) {
  return (
    <Primitive.Root
      className="h-6 w-10 shrink-0 cursor-pointer rounded-full bg-outline p-0.5 transition-colors data-[state=checked]:bg-accent"
      {...props}
    >
      <Primitive.Thumb className="block size-5 rounded-full bg-white data-[state=checked]:translate-x-4 motion-safe:transition-transform" />
    </Primitive.Root>
  );
}
