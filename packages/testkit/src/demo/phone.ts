import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { basename, join } from "node:path";
import { folderRoll, nodeFiles, nodeTransport } from "@homeward/desktop/device/index";
import { firstFrame } from "@homeward/desktop/library/thumbnails/video-frame";
import { type Ports, type ServiceBrowser, systemClock, type TransportRequest } from "@homeward/engine";
import { HomewardError, mediaTypeOf, shownPart } from "@homeward/protocol";
import sharp from "sharp";
import type { Handover, Permissions } from "../bridge/api";
import { testCrypto } from "../bytes";
import { FakeNetwork } from "../fakes/network";
import { CAMERA_ALBUM } from "../fakes/photos";
import { MemoryKeyValue, memorySql } from "../fakes/storage";
import { borrowedRoll } from "./borrowed-roll";
import { Camera } from "./camera";
import { Confinement } from "./confinement";
import { DemoNotifier } from "./notifier";

const GRANTED: Permissions = { photos: "full", localNetwork: "granted", notifications: "granted" };
const PICTURE_PIXELS = 1280;

export interface DemoPhoneOptions {
  /** A throw-away folder for all that the phone stores. */
  folder: string;
  browser: ServiceBrowser;
  /** A folder of the user's, which is only read. Without it the roll is the camera's. */
  roll?: string;
  /** The long side of the camera's photos. */
  photoPixels?: number;
}

/** All of a phone but the app: its storage, roll, network and permissions, on the command's Node adapters. */
export class DemoPhone {
  readonly ports: Ports;
  readonly camera: Camera;
  readonly confinement: Confinement;
  readonly network = Object.assign(new FakeNetwork(), { allowsLoopback: true });
  readonly notifier = new DemoNotifier(() => this.permissions.notifications === "granted");

  permissions: Permissions = {
    photos: "undetermined",
    localNetwork: "undetermined",
    notifications: "undetermined",
  };
  /** What the user says at each permission prompt. */
  readonly answers: Permissions = { ...GRANTED };
  /** What the app shared or opened elsewhere, as it was at that moment. */
  readonly handedOver: { to: Handover["to"]; files: { name: string; mime: string; sha256: string }[] }[] = [];
  /** Each request to the computer that got an answer, as `PUT /transfers/…`. */
  readonly requests: string[] = [];
  /** Awaited before each request, so that a test can hold one back until it is cancelled, or fail it. */
  beforeRequest: (request: TransportRequest) => unknown = () => {};

  readonly #files = nodeFiles();
  readonly #transport = nodeTransport();
  readonly #sql = memorySql();

  constructor({ folder, browser, roll, photoPixels }: DemoPhoneOptions) {
    const folders = { data: join(folder, "data"), cache: join(folder, "cache") };
    this.camera = new Camera(join(folder, "roll"), join(folder, "drafts"), photoPixels);
    for (const own of [folders.data, folders.cache, join(this.camera.roll, CAMERA_ALBUM)]) {
      mkdirSync(own, { recursive: true });
    }
    this.confinement = new Confinement(Object.values(folders), roll ?? this.camera.roll);
    const ownRoll = folderRoll(this.camera.roll, { settleMs: 0 });
    const photos = roll ? borrowedRoll(folderRoll(roll, { skipsUnreadable: true }), ownRoll) : ownRoll;

    this.ports = {
      deviceName: "Demo phone",
      clock: systemClock,
      crypto: testCrypto,
      sql: this.#sql,
      preferences: new MemoryKeyValue(),
      secrets: new MemoryKeyValue(),
      files: this.confinement.files(this.#files),
      folders,
      transport: { probe: this.#transport.probe, request: (request) => this.#request(request) },
      network: this.network,
      browser,
      photos: {
        ...this.confinement.photos(photos),
        access: async () => (this.permissions.photos === "undetermined" ? "denied" : this.permissions.photos),
        poster: (assetId) => this.pictureOf(assetId).catch(() => null),
      },
      notifier: this.notifier,
      report: console.error,
    };
  }

  askPermission<Name extends keyof Permissions>(name: Name): Permissions {
    if (this.permissions[name] === "undetermined") this.permissions[name] = this.answers[name];
    return this.permissions;
  }

  async handOver({ to, files = [] }: Handover): Promise<void> {
    const described = files.map(async ({ uri, mime }) => {
      const { sha256 } = await this.ports.files.hash(uri);
      return { name: basename(uri), mime, sha256 };
    });
    this.handedOver.push({ to, files: await Promise.all(described) });
  }

  /** An upright JPEG of an asset, as a phone's system draws one. */
  async pictureOf(assetId: string): Promise<Buffer> {
    const { photos } = this.ports;
    const part = shownPart((await photos.parts(assetId))?.parts ?? []);
    if (!part) throw new HomewardError("source_missing", `${assetId} is not in the roll.`);
    const uri = this.confinement.readable((await photos.openPart(assetId, part.key, false)).uri);
    const fit = { fit: "inside", withoutEnlargement: true } as const;
    const picture = mediaTypeOf(part.name)?.kind === "video" ? await firstFrame(uri) : uri;
    if (!picture) throw new HomewardError("source_unreadable", `No frame of ${assetId} can be read.`);
    return sharp(picture).rotate().resize(PICTURE_PIXELS, PICTURE_PIXELS, fit).jpeg().toBuffer();
  }

  async close(): Promise<void> {
    for (const id of this.notifier.scheduled.keys()) await this.notifier.dismiss(id);
    this.#transport.close();
    this.#sql.close();
    await this.#files.close();
  }

  async #request(request: TransportRequest) {
    const { signal = new AbortController().signal } = request;
    await Promise.race([this.beforeRequest(request), signal.aborted || once(signal, "abort")]);
    const response = await this.#transport.request(request);
    this.requests.push(`${request.method} ${request.path}`);
    return response;
  }
}
