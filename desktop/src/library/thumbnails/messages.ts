import type { PictureSize } from "@homeward/protocol";

export interface RenderJob {
  path: string;
  sha256: string;
  size: PictureSize;
  /** For a video: where the phone's poster is, if it has sent one. */
  posterPath: string | null;
}

export type RenderResult =
  | { outcome: "made"; jpeg: Uint8Array }
  /** The content itself is at fault, so another try would end the same. */
  | { outcome: "undecodable" }
  /** The file has moved or changed, or a decoder is missing, crashed or hung. */
  | { outcome: "failed" };
