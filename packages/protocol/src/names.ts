import { HomewardError } from "./errors";
import { MAX_NAME_LENGTH } from "./limits";

/** Homeward's own folder and hidden files begin so, and no route lists, reads or writes them. */
export const INTERNAL_PREFIX = ".homeward";

/** The empty file that a device leaves in a folder, to learn whether that folder is part of the library. */
export const markName = (mark: string) => `${INTERNAL_PREFIX}-mark-${mark}`;

const FORBIDDEN = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|com[0-9¹²³]|lpt[0-9¹²³]) *(\.|$)/i;
const BAD_ENDING = /[. ]$/;
/** What ext4 and APFS allow. */
const MAX_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 16;

export type NameProblem = "empty" | "too_long" | "forbidden_character" | "reserved" | "bad_ending";

const EXPLANATIONS: Record<NameProblem, string> = {
  empty: "A name cannot be empty.",
  too_long: `A name has at most ${MAX_NAME_LENGTH} characters.`,
  forbidden_character: 'A name cannot contain / \\ : * ? " < > |',
  reserved: "That name is reserved by the system.",
  bad_ending: "A name cannot end in a dot or a space.",
};

/** Equal for two names or paths that some file system takes for the same: case and Unicode form are ignored. */
export function nameKey(name: string): string {
  return name.normalize("NFD").toLowerCase().toUpperCase().normalize("NFC");
}

export function isInternalName(name: string): boolean {
  return name.startsWith(".") && nameKey(name).startsWith(nameKey(INTERNAL_PREFIX));
}

/** The rule for a name that the user types. */
export function nameProblem(name: string): NameProblem | null {
  if (name.trim() === "") return "empty";
  if ([...name.normalize("NFC")].length > MAX_NAME_LENGTH) return "too_long";
  if (name.search(FORBIDDEN) >= 0) return "forbidden_character";
  if (name === "." || name === ".." || WINDOWS_DEVICE.test(name) || isInternalName(name)) return "reserved";
  return BAD_ENDING.test(name) ? "bad_ending" : null;
}

export function assertTypedName(name: string): void {
  const problem = nameProblem(name);
  if (problem) throw new HomewardError("invalid_name", EXPLANATIONS[problem]);
}

/** The extension keeps its dot. A leading dot, as in `.profile`, starts none. */
export function splitName(name: string): { stem: string; extension: string } {
  const dot = name.lastIndexOf(".");
  if (dot <= 0 || name.length - dot > MAX_EXTENSION_LENGTH) return { stem: name, extension: "" };
  return { stem: name.slice(0, dot), extension: name.slice(dot) };
}

const byteLength = (text: string) => new TextEncoder().encode(text).length;

/** Cuts `stem` until it fits a file name together with `ending` and `spareBytes`. */
export function fitName(stem: string, ending: string, spareBytes = 0): string {
  if ((stem.length + ending.length) * 3 + spareBytes <= MAX_NAME_BYTES) return stem + ending;
  let room = MAX_NAME_BYTES - spareBytes - byteLength(ending);
  let kept = "";
  for (const character of stem) {
    room -= byteLength(character);
    if (room < 0) break;
    kept += character;
  }
  return kept + ending;
}

/** A name that arrives with a file is never refused: this makes it safe on Mac, Windows and Linux. */
export function safeName(name: string): string {
  const fitted = (text: string) => {
    const { stem, extension } = splitName(text);
    return fitName(stem, extension).replace(BAD_ENDING, "_");
  };
  const safe = fitted(name.normalize("NFC").replace(FORBIDDEN, "_"));
  const reserved = safe.trim() === "" || WINDOWS_DEVICE.test(safe) || isInternalName(safe);
  return reserved ? fitted(`_${safe}`) : safe;
}

/** The name to try when `name` is taken: `a.txt`, `a (2).txt`, `a (3).txt`. */
export function numberedName(name: string, copy: number): string {
  if (copy < 2) return name;
  const { stem, extension } = splitName(name);
  return fitName(stem, ` (${copy})${extension}`);
}
