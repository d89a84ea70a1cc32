import { networkInterfaces } from "node:os";
import { getResponder } from "@homebridge/ciao";
import { type Advert, encodeAdvert, SERVICE_TYPE } from "@homeward/protocol";

/** Announces the companion on the adapters of the advert's addresses only. Returns the function that says goodbye. */
export function advertise(
  advert: Advert,
  port: number,
  onError: (error: unknown) => void,
): () => Promise<void> {
  // By name, since ciao knows only an adapter's first address and stays silent when held to another.
  const adapters = Object.entries(networkInterfaces())
    .filter(([, infos]) => infos?.some(({ address }) => advert.addresses.includes(address)))
    .map(([name]) => name);
  // Given none, ciao would use them all.
  if (adapters.length === 0) return async () => {};
  const responder = getResponder({ interface: adapters, disableIpv6: true, excludeIpv6Only: true });
  // A name of our own, since the system's responder already defends the computer's.
  const label = `homeward-${advert.id.slice(0, 12)}`;
  responder
    .createService({
      name: label,
      hostname: label,
      type: SERVICE_TYPE,
      port,
      txt: encodeAdvert(advert),
      restrictedAddresses: adapters,
      disabledIpv6: true,
    })
    // After a clash ciao renames the service, and complains if nobody listens. Phones go by the TXT record.
    .on("name-change", () => {})
    .on("hostname-change", () => {})
    .advertise()
    .catch(onError);
  return () => responder.shutdown();
}
