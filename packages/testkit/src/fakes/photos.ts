import { type Clock, MAX_REMOVALS, type PhotoAccess, type PhotoLibrary } from "@homeward/engine";
import { HomewardError, localCaptureTime, mediaTypeOf, type PartRole } from "@homeward/protocol";
import { bytesOf, type Content } from "../bytes";
import type { MemoryFiles } from "./files";
import { Subscribable } from "./listeners";

export const CAMERA_ALBUM = "Camera";
const PAGE_ITEMS = 500;

export interface FakePart {
  role: PartRole;
  name: string;
  bytes: Content;
  /** Held only in iCloud. */
  inCloud?: boolean;
  /** The system hands over altered bytes. */
  inexact?: boolean;
  unreadable?: boolean;
}

/** `name`, `bytes` and the three flags describe the original. Whatever is left out is made up, and unique. */
export interface AssetOptions extends Partial<Omit<FakePart, "role">> {
  id?: string;
  /** An album's id is its title. */
  albums?: string[];
  createdAt?: number;
  takenAt?: string;
  /** The parts beside the original. */
  parts?: FakePart[];
}

type Described = AssetOptions &
  Required<Pick<AssetOptions, "id" | "name" | "bytes" | "albums" | "createdAt">>;

const partsOf = (asset: Described): FakePart[] => [{ ...asset, role: "original" }, ...(asset.parts ?? [])];
const keyOf = ({ role, name }: FakePart) => `${role}-${name}`;
const isVideo = (asset: Described) => mediaTypeOf(asset.name)?.kind === "video";
const sizeOf = (asset: Described) => ({ width: 4032, height: 3024, durationSec: isVideo(asset) ? 12 : null });

export class FakePhotoLibrary extends Subscribable implements PhotoLibrary {
  /** The user says no at the system's delete prompt. */
  declinesPrompt = false;
  /** While false, changes reach no listener, as when the app is not running. */
  announcesChanges = true;
  /** The ids of each delete prompt. */
  readonly prompts: string[][] = [];
  /** What was exported to the gallery. */
  readonly saved: { id: string; takenAt: string; parts: FakePart[] }[] = [];
  /** Parts opened and not released, as `assetId/key`. */
  readonly opened = new Set<string>();

  readonly #assets = new Map<string, Described & { version: string }>();
  readonly #albums = new Set([CAMERA_ALBUM]);
  readonly #files: MemoryFiles;
  readonly #clock: Clock;
  #access: PhotoAccess = "full";
  #serial = 0;

  constructor(files: MemoryFiles, clock: Clock) {
    super();
    this.#files = files;
    this.#clock = clock;
  }

  get ids(): string[] {
    return [...this.#assets.keys()];
  }

  /** Gives the asset's id. */
  add(options: AssetOptions = {}): string {
    const serial = this.#serial + 1;
    const id = options.id ?? `asset-${serial}`;
    const name = `IMG_${String(serial).padStart(4, "0")}.JPG`;
    const createdAt = options.takenAt ? Date.parse(options.takenAt) : this.#clock.now();
    this.#store({ name, bytes: `photo ${id}`, albums: [CAMERA_ALBUM], createdAt, ...options, id });
    return id;
  }

  addMany(count: number, options: AssetOptions = {}): string[] {
    return Array.from({ length: count }, () => this.add(options));
  }

  /** The asset gets a new version, unless `keepVersion` hides the change from a scan. */
  edit(id: string, change: AssetOptions, { keepVersion = false } = {}): void {
    const asset = this.#find(id);
    this.#store({ ...asset, ...change, id }, keepVersion ? asset.version : undefined);
  }

  /** As the user does in the gallery. */
  delete(id: string): void {
    this.#assets.delete(id);
    this.#files.erase(`/roll/${id}`);
    this.#changed();
  }

  contentOf(id: string): Uint8Array {
    return bytesOf(this.#find(id).bytes);
  }

  setAccess(access: PhotoAccess): void {
    this.#access = access;
    this.#changed();
  }

  access = async () => this.#access;

  albums: PhotoLibrary["albums"] = async () =>
    [...this.#albums].map((id) => ({
      id,
      title: id,
      itemCount: this.#inAlbum(id).length,
      isCamera: id === CAMERA_ALBUM,
    }));

  listAssets: PhotoLibrary["listAssets"] = async (albumId, onPage) => {
    const assets = this.#inAlbum(albumId).map((asset) => {
      const { id, version, name, createdAt } = asset;
      return { id, version, filename: name, isVideo: isVideo(asset), createdAt, ...sizeOf(asset) };
    });
    for (let start = 0; start < assets.length; start += PAGE_ITEMS) {
      await onPage(assets.slice(start, start + PAGE_ITEMS));
    }
  };

  parts: PhotoLibrary["parts"] = async (assetId) => {
    this.#assertAccess();
    const asset = this.#assets.get(assetId);
    if (!asset) return null;
    const parts = partsOf(asset).map((part) => ({ key: keyOf(part), role: part.role, name: part.name }));
    return { version: asset.version, parts };
  };

  facts: PhotoLibrary["facts"] = async (assetId) => {
    const asset = this.#find(assetId);
    return { takenAt: asset.takenAt ?? localCaptureTime(asset.createdAt), ...sizeOf(asset) };
  };

  openPart: PhotoLibrary["openPart"] = async (assetId, key, allowCloud) => {
    this.#assertAccess();
    const part = partsOf(this.#find(assetId)).find((candidate) => keyOf(candidate) === key);
    if (!part) throw new HomewardError("source_missing", `${assetId} has no part ${key}.`);
    if (part.inCloud && !allowCloud)
      throw new HomewardError("only_in_cloud", `${part.name} is only in iCloud.`);
    if (part.unreadable) throw new HomewardError("source_unreadable", `${part.name} cannot be read.`);
    this.opened.add(`${assetId}/${key}`);
    return { uri: `/roll/${assetId}/${key}`, exact: !part.inexact };
  };

  releasePart: PhotoLibrary["releasePart"] = async (assetId, key) =>
    void this.opened.delete(`${assetId}/${key}`);

  poster: PhotoLibrary["poster"] = async (assetId) =>
    isVideo(this.#find(assetId)) ? bytesOf(`poster of ${assetId}`) : null;

  remove: PhotoLibrary["remove"] = async (assetIds) => {
    if (assetIds.length > MAX_REMOVALS) throw new Error(`A prompt takes at most ${MAX_REMOVALS} assets.`);
    this.prompts.push(assetIds);
    const removed = this.declinesPrompt ? [] : assetIds.filter((id) => this.#assets.has(id));
    for (const id of removed) this.delete(id);
    return removed;
  };

  save: PhotoLibrary["save"] = async (files, takenAt) => {
    const parts = files.map(({ uri, name, role }) => {
      const bytes = this.#files.get(uri);
      if (!bytes) throw new HomewardError("source_missing", `${uri} is not there.`);
      return { role, name, bytes };
    });
    const original = parts.find((part) => part.role === "original");
    const id = this.add({ ...original, takenAt, parts: parts.filter((part) => part !== original) });
    this.saved.push({ id, takenAt, parts });
  };

  #store(asset: Described, version = `v${++this.#serial}`): void {
    for (const album of asset.albums) this.#albums.add(album);
    for (const part of partsOf(asset)) {
      const uri = `/roll/${asset.id}/${keyOf(part)}`;
      const held = this.#files.get(uri);
      if (!held || Buffer.compare(held, bytesOf(part.bytes)) !== 0) this.#files.put(uri, part.bytes);
    }
    this.#assets.set(asset.id, { ...asset, version });
    this.#changed();
  }

  #changed(): void {
    if (this.announcesChanges) this.notify();
  }

  #inAlbum(albumId: string) {
    this.#assertAccess();
    return [...this.#assets.values()].filter((asset) => asset.albums.includes(albumId));
  }

  #assertAccess(): void {
    if (this.#access === "denied") throw new HomewardError("photo_access_denied", "Photo access is denied.");
  }

  #find(id: string) {
    const asset = this.#assets.get(id);
    if (!asset) throw new HomewardError("source_missing", `${id} is not in the photo library.`);
    return asset;
  }
}
