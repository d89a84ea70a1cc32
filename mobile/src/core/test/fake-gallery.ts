import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

export const coded = (code, message = code) => Object.assign(new Error(message), { code });

const ios = Platform.OS === "ios";
const FULL = { granted: true, status: "granted", accessPrivileges: "all", canAskAgain: true };
let lastId = 0;

export const gallery = {
  items: [],
  permission: FULL,
  /** Called before each query. */
  onQuery() {},
  reset() {
    Object.assign(gallery, { items: [], permission: FULL, onQuery() {} });
  },
  deny() {
    gallery.permission = { granted: false, status: "denied", accessPrivileges: "none", canAskAgain: false };
  },
  /** `resources` is for iOS, as [type, name, bytes]. */
  add(filename, { bytes = new TextEncoder().encode(filename), ...fields } = {}) {
    const id = ios ? `ph://ASSET-${++lastId}/L0/001` : `content://media/external/images/media/${++lastId}`;
    const mediaType = /\.(mp4|mov)$/i.test(filename) ? "video" : "image";
    const time = Date.UTC(2026, 6, 15, 12);
    const item = {
      id,
      filename,
      bytes,
      mediaType,
      album: "Camera",
      width: 4,
      height: 3,
      duration: null,
      exif: {},
      creationTime: time,
      modificationTime: time,
      removable: true,
      resources: [[mediaType === "video" ? 2 : 1, filename, bytes]],
      ...fields,
    };
    gallery.items.push(item);
    return item;
  },
  find: (id) => gallery.items.find((item) => item.id === id),
  delete(...ids) {
    gallery.items = gallery.items.filter((item) => !ids.includes(item.id));
  },
};

const visible = () => (gallery.permission.granted ? gallery.items : []);

class Query {
  kinds = [];
  albumId = null;
  start = 0;
  count = Number.POSITIVE_INFINITY;
  within = (_field, kinds) => Object.assign(this, { kinds });
  album = ({ id }) => Object.assign(this, { albumId: id });
  offset = (start) => Object.assign(this, { start });
  limit = (count) => Object.assign(this, { count });
  orderBy = () => this;
  async exeForMetadata() {
    gallery.onQuery();
    return visible()
      .filter(({ mediaType, album }) => this.kinds.includes(mediaType) && album === (this.albumId ?? album))
      .slice(this.start, this.start + this.count);
  }
}

class Identified {
  constructor(id) {
    this.id = id;
  }
}

class Asset extends Identified {
  static delete = jest.fn(async (assets) => gallery.delete(...assets.map(({ id }) => id)));

  get item() {
    const item = gallery.permission.granted && gallery.find(this.id);
    if (!item) throw coded(ios ? "ERR_ASSET_NOT_FOUND" : "ERR_ASSET_PROPERTY_NOT_FOUND");
    return item;
  }
  getFilename = async () => this.item.filename;
  getModificationTime = async () => this.item.modificationTime;
  getCreationTime = async () => this.item.creationTime;
  getDuration = async () => this.item.duration;
  getShape = async () => this.item;
  getIsInCloud = async () => Boolean(this.item.inCloud);
  getExif = async () => (ios ? { "{Exif}": this.item.exif } : this.item.exif);
  async getUri() {
    const file = new File(Paths.bundle, this.item.filename);
    if (!file.exists) file.write(this.item.bytes);
    return file.uri;
  }
}

export const library = {
  Query,
  Asset,
  Album: Identified,
  AssetField: jest.requireActual("../../../node_modules/expo-media-library/src/types/AssetField").AssetField,
  MediaType: jest.requireActual("../../../node_modules/expo-media-library/src/types/MediaType").MediaType,
  getPermissionsAsync: async () => gallery.permission,
  requestPermissionsAsync: async () => Object.assign(gallery, { permission: FULL }).permission,
  addListener: jest.fn(() => ({ remove() {} })),
};

export const legacy = {
  getAssetsAsync: async () => ({ totalCount: visible().length }),
  async getAlbumsAsync() {
    if (ios && gallery.permission.accessPrivileges !== "all") throw coded("E_NO_PERMISSIONS");
    const albums = visible().map(({ album }) => album);
    return [...new Set(albums)].map((id) => ({
      id,
      title: id,
      assetCount: albums.filter((album) => album === id).length,
    }));
  },
};
