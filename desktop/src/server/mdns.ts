import { getResponder } from "@homebridge/ciao";
import { type Advert, encodeAdvert, SERVICE_TYPE } from "@homeward/protocol";

/** Announces the companion on the advert's addresses only. Returns the function that says goodbye. */
export function advertise(
  advert: Advert,
  port: number,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const responder = getResponder({ interface: advert.addresses, disableIpv6: true, excludeIpv6Only: true });
  // A name of our own, since the system's responder already defends the computer's.
  const label = `homeward-${advert.id.slice(0, 12)}`;
  responder
    .createService({
      name: label,
      hostname: label,
      type: SERVICE_TYPE,
      port,
      txt: encodeAdvert(advert),
      restrictedAddresses: advert.addresses,
      disabledIpv6: true,
    })
    // After a clash ciao renames the service, and complains if nobody listens. Phones go by the TXT record.
    .on("name-change", () => {})
    .on("hostname-change", () => {})
    .advertise()
    .catch(onError);
  return () => responder.shutdown();
}
