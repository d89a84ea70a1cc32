import { type ErrorBody, HomewardError, hasCode } from "@homeward/protocol";
import type { Core } from "../core";
import { asRefusal } from "./failures";

/** The answer for one file of a batch. A missing drive fails the whole batch instead. */
export async function refusalOfOne(core: Core, error: unknown): Promise<{ error: ErrorBody }> {
  if (hasCode(error, "drive_missing")) throw error;
  if (!(error instanceof HomewardError)) await core.volume.assertPresent();
  const refusal = asRefusal(error);
  if (refusal.code === "internal") core.report(error);
  return { error: refusal.toBody() };
}
