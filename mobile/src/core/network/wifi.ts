import type { Network } from "@homeward/engine";
import { device } from "../native";

export const wifi: Network = {
  allowsLoopback: false,
  isLocal: () => device.isOnWifi(),
  subscribe(listener) {
    const subscription = device.addListener("onWifiChange", listener);
    return () => subscription.remove();
  },
};
