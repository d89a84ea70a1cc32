import type { KeyValue, Sql } from "@homeward/engine";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { locate, PRIVATE_FOLDER } from "./files/locations";

export const preferences: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

/** Backup runs while an iPhone is locked, when the default would be unreadable. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValue = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

export async function openSql(): Promise<Sql> {
  // A shared connection would be closed when that of an earlier, failed start is collected.
  const database = await openDatabaseAsync("homeward.db", { useNewConnection: true }, locate(PRIVATE_FOLDER));
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL");
  return { execute: (statement, parameters) => database.getAllAsync(statement, parameters) };
}
