import type { LucideIcon } from "lucide-react-native";
import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  icon?: LucideIcon;
  cancelLabel?: string;
  testID?: string;
  /** Withdraws the question, as if it were cancelled. */
  signal?: AbortSignal;
}

interface Choice<Value> {
  value: Value;
  label: string;
  destructive?: boolean;
}

interface OpenDialog extends Question {
  choices: Choice<string>[];
  answer(value: string | null): void;
}

/** The first is showing, and the rest wait their turn. */
export const useDialogs = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

/** Resolves to the choice made, or null when cancelled. A button's test id is `dialog-VALUE`. */
export function choose<Value extends string>(
  question: Question & { choices: Choice<Value>[] },
): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...question,
      answer(value) {
        useDialogs.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) }));
        resolve(question.choices.find((choice) => choice.value === value)?.value ?? null);
      },
    };
    question.signal?.addEventListener("abort", () => dialog.answer(null));
    useDialogs.setState(({ queue }) => ({ queue: [...queue, dialog] }));
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Question & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  return (
    (await choose({ ...question, choices: [{ value: "confirm", label: confirmLabel, destructive }] })) !==
    null
  );
}
