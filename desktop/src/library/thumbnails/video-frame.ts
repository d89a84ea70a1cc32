import { execFile } from "node:child_process";
import { promisify } from "node:util";

const TIMEOUT_MS = 25_000;
/** Containers alone: a playlist under a video's name could make ffmpeg read other files. */
const CONTAINERS = "mov,matroska,avi,asf,mpeg,mpegts";
const FIT = "scale=iw*sar:ih,scale='min(2048,iw)':'min(2048,ih)':force_original_aspect_ratio=decrease";
const TONE_MAP =
  "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=iec61966-2-1";
const HDR_TRANSFERS = /arib-std-b67|smpte2084/;

function grab(path: string, filters: string) {
  const input = ["-protocol_whitelist", "file", "-format_whitelist", CONTAINERS, "-i", `file:${path}`];
  const output = [
    "-frames:v",
    "1",
    "-vf",
    filters,
    "-pix_fmt",
    "rgb24",
    "-c:v",
    "png",
    "-f",
    "image2pipe",
    "-",
  ];
  return promisify(execFile)("ffmpeg", ["-nostdin", "-hide_banner", "-threads", "2", ...input, ...output], {
    encoding: "buffer",
    maxBuffer: 64 * 1024 * 1024,
    timeout: TIMEOUT_MS,
    killSignal: "SIGKILL",
    windowsHide: true,
  });
}

/** The first frame, upright, as a PNG. Null when ffmpeg finds none; rejects when it is missing or was ended. */
export async function firstFrame(path: string): Promise<Buffer | null> {
  const plain = await grab(path, FIT).catch((error) => {
    if (typeof error.code === "number") return null;
    throw error;
  });
  if (!plain || plain.stdout.length === 0) return null;
  if (!HDR_TRANSFERS.test(plain.stderr.toString())) return plain.stdout;
  // Not every build of ffmpeg has zscale.
  return (await grab(path, `${TONE_MAP},${FIT}`).catch(() => plain)).stdout;
}
