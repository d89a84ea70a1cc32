import { mediaTypeOf } from "./media-types";
import { nameKey, splitName } from "./names";
import type { PartRole } from "./schemas/values";

/*
 * The parts of one asset share a stem, and their names alone rebuild the grouping:
 *   IMG_1.HEIC original    IMG_1.MOV motion    IMG_1.DNG raw
 *   IMG_1.edited.jpg and IMG_1.edited.mov edit, and IMG_1.edited-2.jpg for a later one
 */

const EDIT_MARK = /\.edited(?:-(\d{1,6}))?$/i;
const LIVE_STILLS = ["image/heic", "image/heif", "image/jpeg"];

function describe(name: string) {
  const { stem } = splitName(name);
  const edit = EDIT_MARK.exec(stem);
  return {
    name,
    stem: edit ? stem.slice(0, edit.index) : stem,
    edition: edit ? Number(edit[1] ?? 1) : 0,
    type: mediaTypeOf(name),
  };
}
type Described = ReturnType<typeof describe>;

/** The stem that `name` would share with the other parts of its asset. */
export function assetStem(name: string): string {
  return describe(name).stem;
}

/** What follows the stem in the name of an edit. Editions count from 1. */
export function editEnding(extension: string, edition: number): string {
  return `.edited${edition > 1 ? `-${edition}` : ""}${extension}`;
}

export interface NamedPart {
  name: string;
  role: PartRole;
}

const alone = ({ name }: Described): NamedPart[] => [{ name, role: "original" }];

function groupStem(files: Described[]): NamedPart[][] {
  const plain = files.filter((file) => file.edition === 0);
  const [photos = [], raws = [], videos = []] = ["photo", "raw", "video"].map((kind) =>
    plain.filter((file) => file.type?.kind === kind),
  );
  const [original, rival] = [photos, raws, videos].find((kind) => kind.length > 0) ?? [];
  // With two candidates nothing says whose the other parts are, so each file stands alone.
  if (!original || rival) return files.map(alone);

  const roleOf = (file: Described): PartRole | null => {
    if (file.edition > 0) return "edit";
    if (file.type?.kind === "raw") return "raw";
    return file.type?.mime === "video/quicktime" && LIVE_STILLS.includes(original.type?.mime ?? "")
      ? "motion"
      : null;
  };
  const asset = alone(original);
  const assets = [asset];
  for (const file of files.filter((other) => other !== original).sort((a, b) => a.edition - b.edition)) {
    const role = roleOf(file);
    if (role) asset.push({ name: file.name, role });
    else assets.push(alone(file));
  }
  return assets;
}

/** Groups one folder's file names into assets: original first, newest edit last. Other files are left out. */
export function groupParts(names: Iterable<string>): NamedPart[][] {
  const byStem = new Map<string, Described[]>();
  for (const name of names) {
    const file = describe(name);
    if (!file.type) continue;
    const key = nameKey(file.stem);
    const siblings = byStem.get(key);
    if (siblings) siblings.push(file);
    else byStem.set(key, [file]);
  }
  return [...byStem.values()].flatMap(groupStem);
}

/** The part that a tile or the viewer shows: the newest edit of the original's own kind, or the original. */
export function shownPart<Part extends NamedPart>(parts: Part[]): Part | undefined {
  const original = parts.find((part) => part.role === "original");
  const isVideo = (part?: Part) => mediaTypeOf(part?.name ?? "")?.kind === "video";
  return (
    parts.filter((part) => part.role === "edit" && isVideo(part) === isVideo(original)).pop() ?? original
  );
}
