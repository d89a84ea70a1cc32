import { SERVICE_TYPE } from "@homeward/protocol";
import { device, isIos, whenInFront } from "../native";
import { preferences } from "../storage";
import type { Grant, Permission, PermissionState } from "../types";

const ASKED = "permissions.localNetwork.asked";

async function onAndroid(ask: boolean): Promise<PermissionState<Grant>> {
  const { status, canAskAgain } = await device.localNetworkPermission(ask);
  return { status, canAsk: canAskAgain };
}

async function onIos(): Promise<PermissionState<Grant>> {
  return { status: (await device.isLocalNetworkDenied(SERVICE_TYPE)) ? "denied" : "granted", canAsk: false };
}

export const localNetworkPermission: Permission<Grant> = {
  async read() {
    if (!isIos()) return onAndroid(false);
    // Looking is what makes iOS ask, so it waits for `request`.
    return (await preferences.get(ASKED)) ? onIos() : { status: "undetermined", canAsk: true };
  },

  async request() {
    if (!isIos()) return onAndroid(true);
    await preferences.set(ASKED, "yes");
    // While the prompt is up, the answer means nothing.
    await onIos();
    await whenInFront();
    return onIos();
  },
};
