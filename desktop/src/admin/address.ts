import * as z from "zod";
import { folderStorage, stored } from "../trust/storage";

const AdminAddress = z.object({ origin: z.string(), token: z.string() });
export type AdminAddress = z.infer<typeof AdminAddress>;

export const ADDRESS_FILE = "admin.json";

/** Where a running companion tells its owner, and nobody else, how to reach it. */
export function addressFile(folder: string) {
  return stored(folderStorage(folder), ADDRESS_FILE, AdminAddress);
}

/** A browser never sends the fragment, and the page takes it out of the address bar. */
export function pageLink({ origin, token }: AdminAddress): string {
  return `${origin}/#token=${token}`;
}
