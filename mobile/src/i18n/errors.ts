import { type ErrorCode, HomewardError } from "@homeward/protocol";
import { i18n } from "./index";

/** What went wrong and what to do about it. */
export function codeText(code: ErrorCode): string {
  return i18n.t(`errors:${code}`);
}

/** The same, for anything that was thrown. */
export function errorText(error: unknown): string {
  return codeText(HomewardError.from(error).code);
}
