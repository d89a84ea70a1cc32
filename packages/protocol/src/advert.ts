import * as z from "zod";
import { isPrivateAddress } from "./addresses";
import { Os, ServerId } from "./schemas/values";

/** Advertised as `_homeward._tcp`. */
export const SERVICE_TYPE = "homeward";

/** A TXT value holds 255 bytes with its key. */
const MAX_ADDRESSES = 15;
const MAX_NAME_CHARACTERS = 60;

export interface Advert {
  id: string;
  name: string;
  os: Os;
  protocol: number;
  addresses: string[];
}

const Txt = z.object({
  id: ServerId,
  name: z.string().min(1).max(255),
  os: Os,
  v: z.string().regex(/^\d{1,4}$/),
  ip: z.string().max(255).default(""),
});

export function encodeAdvert({ id, name, os, protocol, addresses }: Advert): Record<string, string> {
  return {
    id,
    name: [...name].slice(0, MAX_NAME_CHARACTERS).join(""),
    os,
    v: String(protocol),
    ip: addresses.slice(0, MAX_ADDRESSES).join(","),
  };
}

/** Null for a record that is not a companion's. Addresses outside the private ranges are dropped. */
export function decodeAdvert(txt: unknown): Advert | null {
  const { data } = Txt.safeParse(txt);
  if (!data) return null;
  const { id, name, os, v, ip } = data;
  return { id, name, os, protocol: Number(v), addresses: ip.split(",").filter(isPrivateAddress) };
}
