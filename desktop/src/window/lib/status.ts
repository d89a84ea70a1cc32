import type { Overview } from "../../admin/api";
import type { Tone } from "../components/ui/tone";
import { strings } from "../strings";

/** The one thing most worth saying about the companion now. */
export function statusOf({ library, transfers, addresses, devices }: Overview) {
  const as = (name: keyof typeof strings.status, tone: Tone) => ({ ...strings.status[name], tone });
  if (library.driveMissing) return as("driveMissing", "danger");
  if (transfers.length > 0) return as("moving", "accent");
  if (addresses.length === 0) return as("noNetwork", "warning");
  if (library.scanning) return as("scanning", "quiet");
  return devices.length === 0 ? as("unpaired", "accent") : as("ready", "success");
}
