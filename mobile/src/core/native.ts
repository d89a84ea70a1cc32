import { ERROR_CODES, type ErrorCode, HomewardError } from "@homeward/protocol";
import { AppState, Platform } from "react-native";

export { device, type GalleryFile } from "../../modules/homeward-device";

export const isIos = () => Platform.OS === "ios";

/** The code of a native module's rejection. */
export function nativeCode(error: unknown): unknown {
  return typeof error === "object" && error !== null && "code" in error ? error.code : undefined;
}

/** Keeps a rejection's code where it is one of ours. */
export function fromNative(error: unknown, fallback: ErrorCode): HomewardError {
  return HomewardError.from(error, ERROR_CODES.find((code) => code === nativeCode(error)) ?? fallback);
}

/** An error that no caller is waiting for. It goes to the device's log and nowhere else. */
export function report(error: unknown): void {
  console.warn(error);
}

/** Resolves once no system prompt or other app covers ours. */
export function whenInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}
