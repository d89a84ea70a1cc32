import { Dialog as Primitive } from "radix-ui";
import { type ReactNode, useState } from "react";
import { cn } from "../../lib/cn";
import { strings } from "../../strings";
import { Button } from "./button";

interface DialogProps {
  trigger: ReactNode;
  title: string;
  hint: string;
  role?: "dialog" | "alertdialog";
  className?: string;
  children(close: () => void): ReactNode;
}

export function Dialog({ trigger, title, hint, role = "dialog", className, children }: DialogProps) {
  const [open, setOpen] = useState(false);
  return (
    <Primitive.Root open={open} onOpenChange={setOpen}>
      <Primitive.Trigger asChild>{trigger}</Primitive.Trigger>
      <Primitive.Portal>
        {/* Not the primitive's overlay, which writes a style element that the page's policy forbids. */}
        <div className="fixed inset-0 z-20 grid place-items-center bg-black/40 p-4">
          <Primitive.Content
            role={role}
            className={cn(
              "flex max-h-[calc(100dvh-2rem)] w-full min-w-0 max-w-md flex-col gap-4 overflow-y-auto rounded-3xl border bg-card p-6 shadow-xl outline-none",
              className,
            )}
          >
            <div>
              <Primitive.Title className="wrap-anywhere font-semibold text-lg">{title}</Primitive.Title>
              <Primitive.Description className="mt-1 text-muted">{hint}</Primitive.Description>
            </div>
            {children(() => setOpen(false))}
          </Primitive.Content>
        </div>
      </Primitive.Portal>
    </Primitive.Root>
  );
}

export function DialogButtons({ children }: { children: ReactNode }) {
  return <div className="mt-1 flex flex-wrap gap-2 *:flex-1">{children}</div>;
}

interface ConfirmProps extends Pick<DialogProps, "trigger" | "title" | "hint"> {
  label: string;
  onConfirm(): void;
}

/** Cancel comes first, and so has the focus. */
export function Confirm({ label, onConfirm, ...dialog }: ConfirmProps) {
  return (
    <Dialog role="alertdialog" {...dialog}>
      {(close) => (
        <DialogButtons>
          <Button onClick={close}>{strings.cancel}</Button>
          <Button
            variant="danger"
            onClick={() => {
              close();
              onConfirm();
            }}
          >
            {label}
          </Button>
        </DialogButtons>
      )}
    </Dialog>
  );
}
