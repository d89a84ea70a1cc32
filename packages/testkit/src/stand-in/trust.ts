import { randomBytes, randomInt } from "node:crypto";
import {
  certificateName,
  type DeviceCredentials,
  HomewardError,
  type OpenOffer,
  offerPairing,
  PAIRING_ATTEMPTS,
  PAIRING_ATTEMPTS_BEFORE_CLOSING,
  type PairingOffer,
  type PairReply,
  type PairRequest,
  readIdentity,
} from "@homeward/protocol";
import { bytesOf, testCrypto } from "../bytes";

const newCode = () => String(randomInt(1_000_000)).padStart(6, "0");

/** The stand-in's identity, pairing code and paired devices. Its codes do not expire. */
export class Trust {
  readonly id = randomBytes(16).toString("hex");
  /** By token. Clear it to remove every device. */
  readonly devices = new Map<string, DeviceCredentials>();
  certificate = this.newCertificate();
  code = newCode();
  readonly #offers = new Map<string, OpenOffer>();
  #wrongGuesses = 0;

  get fingerprint(): string {
    return readIdentity(this.certificate).fingerprint;
  }

  newCertificate(): Uint8Array {
    return bytesOf(`${certificateName(this.id)} key ${randomBytes(16).toString("hex")}`);
  }

  offer(): PairingOffer {
    if (this.#wrongGuesses >= PAIRING_ATTEMPTS_BEFORE_CLOSING) {
      throw new HomewardError("pairing_closed", "Pairing is closed.");
    }
    const open = offerPairing(testCrypto, this.code, { serverId: this.id, fingerprint: this.fingerprint });
    this.#offers.set(open.offer.sessionId, open);
    return open.offer;
  }

  pair(request: PairRequest): PairReply {
    const open = this.#offers.get(request.sessionId);
    if (!open) throw new HomewardError("code_expired", "That code is no longer good.");
    this.#offers.delete(request.sessionId);
    const paired = open.check(request);
    this.#wrongGuesses = paired ? 0 : this.#wrongGuesses + 1;
    const attemptsLeft = (PAIRING_ATTEMPTS - (this.#wrongGuesses % PAIRING_ATTEMPTS)) % PAIRING_ATTEMPTS;
    if (attemptsLeft === 0) {
      this.code = newCode();
      this.#offers.clear();
    }
    if (!paired) throw new HomewardError("wrong_code", "That is not the code.", { attemptsLeft });
    this.devices.set(paired.credentials.token, paired.credentials);
    return paired.reply;
  }
}
