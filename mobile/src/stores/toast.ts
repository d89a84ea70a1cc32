import { hasCode } from "@homeward/protocol";
import { toast as systemToast } from "burnt";
import { Platform } from "react-native";
import { create } from "zustand";
import { i18n } from "@/i18n";
import { errorText } from "@/i18n/errors";
import { haptics } from "@/lib/haptics";

interface Toast {
  message: string;
  isError: boolean;
  action?: { label: string; run(): unknown };
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

/** The system's toast cuts off longer text, and has no button. */
const SYSTEM_TOAST_LENGTH = 28;

export const toast = {
  show(message: string, { undo }: { undo?(): unknown } = {}): void {
    if (Platform.OS !== "web" && !undo && message.length <= SYSTEM_TOAST_LENGTH) {
      systemToast({ title: message, duration: 2 });
      return;
    }
    const action = undo && { label: i18n.t("undo"), run: undo };
    useToast.setState({ current: { message, isError: false, action } });
  },
  /** Takes a sentence or anything thrown. What the user cancelled is not shown. */
  error(cause: unknown): void {
    if (hasCode(cause, "cancelled")) return;
    haptics.error();
    useToast.setState({
      current: { message: typeof cause === "string" ? cause : errorText(cause), isError: true },
    });
  },
  dismiss(): void {
    useToast.setState({ current: null });
  },
};

/** Runs what a tap asked for and shows its failure. Resolves to whether it worked. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    toast.error(error);
    return false;
  }
}
