import { EventEmitter } from "node:events";
import { File } from "expo-file-system";
import { coded, gallery } from "./fake-gallery";

export const deviceEvents = new EventEmitter();
const call = (result?) => jest.fn(async (..._arguments) => result);

/** Our native module, over expo-file-system's own mock and the fake gallery. */
export const device = {
  addListener(event, listener) {
    deviceEvents.on(event, listener);
    return { remove: () => deviceEvents.off(event, listener) };
  },
  request: jest.fn(),
  cancel: call(),
  probe: jest.fn(),
  isOnWifi: call(true),
  nextTurn: call(),
  holdMulticast: call(),
  stayAwake: call(),
  localNetworkPermission: call({ status: "granted", canAskAgain: false }),
  isLocalNetworkDenied: call(false),
  excludeFromBackup: call(),
  saveToGallery: call(),
  assetPoster: call(Uint8Array.of(0xff, 0xd8)),
  shareFiles: call(),

  async placeFile(from, to) {
    if (!new File(from).exists) throw coded("source_missing");
    if (new File(to).exists) return false;
    await new File(from).move(new File(to));
    return true;
  },

  async assetResources(id) {
    const item = gallery.find(id);
    return item
      ? { removable: item.removable, resources: item.resources.map(([type, name]) => ({ type, name })) }
      : null;
  },

  exportResource: jest.fn(async (id, type, name, uri, allowCloud) => {
    const item = gallery.find(id);
    if (item.inCloud && !allowCloud) throw coded("only_in_cloud");
    new File(uri).write(item.resources.find((resource) => resource[0] === type && resource[1] === name)[2]);
  }),
};
