import { equalBytes } from "@noble/curves/utils.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { generator, intermediateKey, joinWithLengths, scalar, sharedPoint } from "./cpace";
import type { Crypto } from "./crypto";
import { HomewardError } from "./errors";
import type { PairingOffer, PairReply, PairRequest } from "./schemas/trust";

/** The connection as one side sees it. A relay with its own certificate makes the two sides disagree. */
export interface PairingChannel {
  serverId: string;
  fingerprint: string;
}

/** What both sides hold after pairing, in hex. The token and the key never derive from one another. */
export interface DeviceCredentials {
  deviceId: string;
  token: string;
  sessionKey: string;
}

type Random = Pick<Crypto, "randomBytes">;

function keyPair(random: Random, code: string, channel: PairingChannel, sessionId: string) {
  const channelId = joinWithLengths(
    ...["homeward/1", channel.serverId, channel.fingerprint].map(utf8ToBytes),
  );
  const secret = scalar(random.randomBytes(32));
  const point = generator(utf8ToBytes(code), channelId, hexToBytes(sessionId)).multiply(secret);
  return { secret, publicKey: bytesToHex(point.toBytes()) };
}

function derive(shared: Uint8Array, offer: PairingOffer, deviceKey: string, deviceName: string) {
  const master = intermediateKey(
    hexToBytes(offer.sessionId),
    shared,
    { publicKey: hexToBytes(offer.publicKey), associatedData: new Uint8Array() },
    { publicKey: hexToBytes(deviceKey), associatedData: utf8ToBytes(deviceName) },
  );
  const expand = (label: string, length = 32) =>
    bytesToHex(hkdf(sha512, master, undefined, utf8ToBytes(`homeward/1 ${label}`), length));
  return {
    deviceProof: expand("device proof"),
    serverProof: expand("server proof"),
    credentials: {
      deviceId: expand("device id", 8),
      token: expand("token"),
      sessionKey: expand("session key"),
    },
  };
}

const sameProof = (a: string, b: string) => equalBytes(utf8ToBytes(a), utf8ToBytes(b));

export interface OpenOffer {
  offer: PairingOffer;
  /** Null when the device has not proved the code. Each call is one guess, so call it once. */
  check(request: PairRequest): { reply: PairReply; credentials: DeviceCredentials } | null;
}

/** The companion's side. */
export function offerPairing(random: Random, code: string, channel: PairingChannel): OpenOffer {
  const sessionId = bytesToHex(random.randomBytes(16));
  const { secret, publicKey } = keyPair(random, code, channel, sessionId);
  const offer = { sessionId, publicKey };
  return {
    offer,
    check(request) {
      const shared = sharedPoint(secret, hexToBytes(request.publicKey));
      if (!shared) return null;
      const keys = derive(shared, offer, request.publicKey, request.deviceName);
      if (!sameProof(keys.deviceProof, request.proof)) return null;
      return {
        reply: { publicKey, fingerprint: channel.fingerprint, proof: keys.serverProof },
        credentials: keys.credentials,
      };
    },
  };
}

export interface PairingAnswer {
  request: PairRequest;
  /** Gives the credentials only once the companion has proved the code too. */
  confirm(reply: PairReply): DeviceCredentials;
}

/** The phone's side. */
export function answerPairing(
  random: Random,
  code: string,
  channel: PairingChannel,
  offer: PairingOffer,
  deviceName: string,
): PairingAnswer {
  const impostor = () =>
    new HomewardError("impostor", "The computer could not prove that it knows the code.");
  const { secret, publicKey } = keyPair(random, code, channel, offer.sessionId);
  const shared = sharedPoint(secret, hexToBytes(offer.publicKey));
  if (!shared) throw impostor();
  const keys = derive(shared, offer, publicKey, deviceName);
  return {
    request: { sessionId: offer.sessionId, publicKey, proof: keys.deviceProof, deviceName },
    confirm(reply) {
      if (!sameProof(keys.serverProof, reply.proof) || reply.fingerprint !== channel.fingerprint)
        throw impostor();
      return keys.credentials;
    },
  };
}
