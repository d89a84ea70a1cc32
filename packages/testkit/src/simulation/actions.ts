import type { Library } from "@homeward/desktop/library/index";
import type { Engine } from "@homeward/engine";
import { baseName, CHUNK_BYTES } from "@homeward/protocol";
import { StandIn } from "../stand-in/stand-in";
import type { Asset, Phone } from "./phone";
import { contentHash, partHashes, VAULT } from "./promises";
import { CALM } from "./wire";
import { OWNER, refusal, type World } from "./world";

/** Something that happens, how often, and what it does. It does nothing where it cannot happen now. */
type Action = [name: string, weight: number, run: (world: World, phone: Phone) => unknown];

function content(world: World): Uint8Array {
  const isLarge = world.random.chance(0.12) && world.largeFilesLeft-- > 0;
  const bytes = world.random.bytes(16 + world.random.below(2000) + (isLarge ? CHUNK_BYTES : 0));
  world.promises.genuine.add(contentHash(bytes));
  return bytes;
}

function takePhoto(world: World, phone: Phone): void {
  const { random } = world;
  const stem = `IMG_${random.below(3)}`;
  const takenAt = `2026-0${1 + random.below(2)}-01T12:00:00`;
  const parts = random.chance(0.3)
    ? [{ role: "motion" as const, name: `${stem}.MOV`, bytes: content(world) }]
    : [];
  keep(phone, { name: `${stem}.HEIC`, bytes: content(world), takenAt, parts });
}

function keep(phone: Phone, asset: Asset): void {
  phone.assets.set(phone.ports.photos.add(asset), asset);
}

function edit(world: World, phone: Phone): void {
  const [id, asset] = world.random.pick([...phone.assets]) ?? [];
  if (!id || !asset) return;
  const others = asset.parts?.filter((part) => part.role !== "edit") ?? [];
  const change = world.random.chance(0.5)
    ? { bytes: content(world) }
    : { parts: [...others, { role: "edit" as const, name: "FullSizeRender.jpg", bytes: content(world) }] };
  phone.assets.set(id, { ...asset, ...change });
  phone.ports.photos.edit(id, change);
}

const anyFile = ({ random, computer }: World) =>
  random.pick([...computer.disk.files().keys()].filter((path) => !path.startsWith(VAULT)));

function byHand(change: (world: World, path: string) => void) {
  return (world: World) => {
    const path = anyFile(world);
    if (path && !world.computer.unplugged) world.promises.byHand(() => change(world, path));
  };
}

function onPhone(call: (engine: Engine, world: World, phone: Phone) => Promise<unknown>) {
  return (world: World, phone: Phone) =>
    phone.engine && phone.during(call(phone.engine, world, phone).catch(refusal));
}

function onComputer(call: (library: Library, world: World) => Promise<unknown>) {
  return (world: World) => {
    const { running } = world.computer;
    const unlessKilled = (error: unknown) => (running?.life.alive ? refusal(error) : null);
    return running && world.computer.during(running.life, call(running.library, world).catch(unlessKilled));
  };
}

async function deleteThroughHomeward(library: Library, world: World): Promise<void> {
  const { promises } = world;
  const path = anyFile(world);
  if (!path) return;
  const { sha256 } = await library.device.getEntry(OWNER, { path }, "");
  const before = promises.onDisk();
  const stem = path.replace(/(\.edited(-\d+)?)?\.\w+$/, ".");
  for (const [hash, paths] of before)
    if (paths.some((other) => other.startsWith(stem))) promises.maybeDeleted.add(hash);
  for (const part of await listedParts(library, path)) promises.maybeDeleted.add(part);
  await library.device.deleteEntry(OWNER, { path }, "");
  // The index may not have caught up with what the owner did by hand to the other parts.
  const isGone = sha256 && before.has(sha256) && !promises.onDisk().has(sha256);
  if (isGone && (await library.device.headBlob(sha256)) !== "held") promises.deleted.add(sha256);
}

/** What the index takes the files beside `path` for, which for a rotted file is not what they are. */
async function listedParts(library: Library, path: string): Promise<string[]> {
  const folder = path.slice(0, Math.max(0, path.lastIndexOf("/")));
  const { entries } = await library.device.listFiles(OWNER, { path: folder, limit: 2000 }, "");
  const stem = baseName(path).split(".")[0];
  return entries.flatMap((entry) => (entry.name.split(".")[0] === stem && entry.sha256 ? entry.sha256 : []));
}

async function download(engine: Engine, world: World): Promise<void> {
  const entry = await engine.files.entry(anyFile(world) ?? "none");
  if (!entry?.sha256) return;
  const { path, sha256, sizeBytes } = entry;
  await engine.transfers.download([
    { path, sha256, sizeBytes, modifiedAt: 0, folderUri: "/out", name: sha256, purpose: "get" },
  ]);
}

async function meddleWithJob(engine: Engine, { random }: World): Promise<void> {
  const job = random.pick(await engine.transfers.list("all", { offset: 0, limit: 4 }));
  if (job)
    await engine.transfers[random.pick(["pause", "resume", "cancel", "retry"] as const) ?? "retry"](job.id);
}

const anyPowerCut = ({ random }: World) => random.pick([undefined, "nothing", "names"] as const);

function crashComputerSoon(world: World): void {
  const { disk } = world.computer;
  const spared = anyPowerCut(world);
  let steps = 1 + world.random.below(15);
  disk.beforeStep = () => {
    if (--steps > 0) return;
    disk.beforeStep = undefined;
    world.computer.kill(spared);
  };
}

function changeAddress(world: World): void {
  const { computer, wire, clock, promises } = world;
  promises.require(!wire.neighbour?.log.length, "4: another companion was sent a request");
  wire.neighbour = new StandIn(clock, { name: "Neighbour", host: computer.host });
  computer.host = `192.168.1.${Number(computer.host.split(".")[3]) + 1}`;
  world.advertise();
}

export const ACTIONS: Action[] = [
  [
    "take photos",
    22,
    (world, phone) => Array.from({ length: 1 + world.random.below(3) }, () => takePhoto(world, phone)),
  ],
  [
    "share a photo with the other phone",
    4,
    (world, phone) => {
      const asset = world.random.pick(world.phones.flatMap((other) => [...other.assets.values()]));
      if (asset) keep(phone, asset);
    },
  ],
  ["edit a photo", 6, edit],
  [
    "delete a photo on the phone",
    3,
    ({ random }, phone) => {
      const id = random.pick([...phone.assets.keys()]);
      if (id && phone.assets.delete(id)) phone.ports.photos.delete(id);
    },
  ],
  ["free up space", 6, onPhone((engine) => engine.freeUp.remove())],
  [
    "back up again",
    1,
    onPhone(async (engine, { promises }, phone) => {
      for (const sha256 of [...phone.assets.values()].flatMap(partHashes)) promises.deleted.delete(sha256);
      await engine.backup.backUpAgain();
    }),
  ],
  [
    "upload a file",
    3,
    onPhone((engine, world, phone) => {
      const uri = phone.ports.files.put(`/picked/${world.random.below(1e9)}`, content(world));
      return engine.transfers.upload([
        { uri, name: "notes.bin", folder: "Docs", onClash: "keepBoth", takeOver: true },
      ]);
    }),
  ],
  ["download a file", 3, onPhone(download)],
  ["pause, resume, cancel or retry a job", 3, onPhone(meddleWithJob)],
  ["pair again if need be", 8, (world, phone) => world.pair(phone)],

  ["delete on the computer", 5, onComputer(deleteThroughHomeward)],
  [
    "empty the trash",
    1,
    onComputer((library, { promises }) => {
      const onDisk = promises.onDisk();
      for (const sha256 of promises.maybeDeleted)
        if (!onDisk.has(sha256)) promises.acknowledged.delete(sha256);
      return library.emptyTrash();
    }),
  ],
  ["check the library", 1, onComputer((library) => library.check())],
  ["erase a file by hand", 2, byHand(({ computer }, path) => computer.disk.erase(path))],
  ["a file rots", 4, byHand(({ computer }, path) => computer.disk.rot(path))],
  [
    "move a file by hand",
    2,
    byHand(({ computer, random }, path) =>
      computer.disk.rename(path, `${random.pick(["Sorted", VAULT])}/${random.below(1e9)}-${baseName(path)}`),
    ),
  ],

  [
    "the weather turns",
    5,
    ({ wire, random }) => {
      const likelihood = () => (random.chance(0.5) ? random.below(30) / 100 : 0);
      wire.weather = {
        drop: likelihood(),
        silence: likelihood() / 8,
        loseReply: likelihood(),
        repeat: likelihood(),
        corrupt: 2 * likelihood(),
        delay: likelihood(),
      };
    },
  ],
  ["the weather clears", 3, ({ wire }) => Object.assign(wire, { weather: CALM })],
  ["leave Wi-Fi", 1, (_, phone) => phone.ports.network.setLocal(false)],
  ["join Wi-Fi", 6, (_, phone) => phone.ports.network.setLocal(true)],
  ["kill the app soon", 5, ({ random }, phone) => Object.assign(phone, { fuse: 1 + random.below(150) })],
  ["kill the computer", 2, (world) => world.computer.kill(anyPowerCut(world))],
  ["kill the computer in a write", 4, crashComputerSoon],
  [
    "fill the disk",
    1,
    ({ computer: { disk }, random }) =>
      Object.assign(disk, { capacity: disk.usedBytes + random.below(3000) }),
  ],
  ["make room", 5, ({ computer }) => Object.assign(computer.disk, { capacity: 2 ** 40 })],
  [
    "unplug the drive",
    1,
    ({ computer }) => {
      if (!computer.unplugged) computer.disk.unplug();
      computer.unplugged = true;
    },
  ],
  ["plug the drive in", 6, (world) => world.plugIn()],
  ["change address", 1, changeAddress],
  ["change identity", 0.5, ({ computer }) => computer.changeIdentity()],
];
