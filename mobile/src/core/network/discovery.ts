import type { ServiceBrowser } from "@homeward/engine";
import { HomewardError, SERVICE_TYPE } from "@homeward/protocol";
import { addEventListener, startSearch, stopSearch } from "@inthepocket/react-native-service-discovery";
import { device, isIos, report } from "../native";
import { localNetworkPermission } from "./permission";

/** Many Android phones drop multicast to save power unless an app asks for it. */
function holdMulticast(held: boolean): void {
  if (!isIos()) device.holdMulticast(held).catch(report);
}

export const discovery: ServiceBrowser = {
  browse(listener) {
    let browsing = true;
    const failed = (error: unknown) => {
      if (browsing) listener.failed(error);
    };
    const subscriptions = [
      addEventListener("serviceFound", ({ name, port, addresses, txt }) =>
        listener.found({ instance: name, port, addresses, txt }),
      ),
      addEventListener("serviceLost", ({ name }) => listener.lost(name)),
    ];
    holdMulticast(true);
    startSearch(SERVICE_TYPE).catch(failed);
    // A refused search finds nothing and says nothing.
    localNetworkPermission.read().then(({ status }) => {
      if (status === "denied")
        failed(new HomewardError("local_network_denied", "Local network access is off."));
    }, report);

    return () => {
      if (!browsing) return;
      browsing = false;
      for (const subscription of subscriptions) subscription.remove();
      stopSearch(SERVICE_TYPE).catch(report);
      holdMulticast(false);
    };
  },
};
