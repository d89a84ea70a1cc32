import { AppState, NativeModules } from "react-native";
import { notifeeNative } from "./fake-notifee";

jest.mock("../../../modules/homeward-device", () => require("./fake-device"));
jest.mock("expo-media-library", () => require("./fake-gallery").library);
jest.mock("expo-media-library/legacy", () => require("./fake-gallery").legacy);
jest.mock("react-native-quick-crypto", () => require("node:crypto"));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
NativeModules.NotifeeApiModule = notifeeNative;

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

/** Lets all that is under way finish. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  const { Paths } = require("expo-file-system");
  for (const entry of [Paths.document, Paths.cache, Paths.bundle].flatMap((root) => root.list()))
    entry.delete();
  require("./fake-gallery").gallery.reset();
  await require("@react-native-async-storage/async-storage").clear();
});
