// The demo's platform. The ports are a bridge's, on loopback: see docs/demo.md.
import type { Ports } from "@homeward/engine";
import { type Permissions, TOKEN_KEY } from "@homeward/testkit/bridge/api";
import { connectBridge } from "@homeward/testkit/bridge/client";
import type { Permission, Platform, SharedFile } from "./types";
import { pickDocuments, saveAsDownload } from "./web/documents.web";
import { showAlert } from "./web/dom.web";
import { createShade } from "./web/shade.web";

const openListeners = new Set<Parameters<Platform["onNotificationOpened"]>[0]>();

const drawNotices = createShade({
  open(screen) {
    for (const listener of openListeners) listener(screen);
  },
  // Loaded late, since the engine's module imports this one.
  act: async (action) => (await (await import("./engine")).getEngine()).notices.act(action),
  dismiss: (id) => void bridge.call("notifier", "dismiss", [id]),
});

const { bridge, createPorts, fileUrl, assetUrl } = connectBridge({
  origin: location.origin,
  token: localStorage.getItem(TOKEN_KEY) ?? "",
  onNotices: drawNotices,
  async onClosed() {
    const advice = "It has ended or is open in another tab. Use the link that “npm run demo” printed.";
    await showAlert("The demo is not connected", advice, ["Reload"]);
    location.reload();
  },
});
void bridge.notices().then(drawNotices);

function permission<Name extends keyof Permissions>(name: Name): Permission<Permissions[Name]> {
  const stateOf = (all: Permissions) => ({ status: all[name], canAsk: all[name] === "undetermined" });
  return {
    read: async () => stateOf(await bridge.permissions()),
    request: async () => stateOf(await bridge.askPermission(name)),
  };
}

async function handOver(to: "share" | "otherApp", files: SharedFile[]): Promise<void> {
  await bridge.handOver({ to, files });
  for (const { uri } of files) await saveAsDownload(fileUrl(uri), uri.split(/[/\\]/).pop() ?? "");
}

function withDeletePrompt(photos: Ports["photos"]): Ports["photos"] {
  return {
    ...photos,
    async remove(ids) {
      const title = `Allow Homeward to delete ${ids.length === 1 ? "this item" : `${ids.length} items`}?`;
      const choice = await showAlert(title, "A phone's system asks this.", ["Don't Allow", "Delete"]);
      return choice === "Delete" ? photos.remove(ids) : [];
    },
  };
}

export const platform = {
  async createPorts() {
    const ports = await createPorts();
    return { ...ports, photos: withDeletePrompt(ports.photos) };
  },
  permissions: {
    photos: permission("photos"),
    localNetwork: permission("localNetwork"),
    notifications: permission("notifications"),
  },
  openSystemSettings: () => bridge.handOver({ to: "settings" }),
  widenPhotoAccess: () => bridge.handOver({ to: "photoPicker" }),
  fileSource: fileUrl,
  assetSource: assetUrl,
  pickDocuments: async () => pickDocuments(await createPorts()),
  share: (files) => handOver("share", files),
  openInOtherApp: (file) => handOver("otherApp", [file]),
  onNotificationOpened(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
} satisfies Platform;
