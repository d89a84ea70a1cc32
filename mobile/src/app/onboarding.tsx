import { Redirect, router } from "expo-router";
import { useState } from "react";
import { Permissions } from "@/components/setup/permissions";
import { Welcome } from "@/components/setup/welcome";
import { usePermission } from "@/hooks/use-permission";

/** Shown for as long as the system has yet to ask for a permission. */
export default function Onboarding() {
  const both = [usePermission("localNetwork"), usePermission("photos")];
  const [started, setStarted] = useState(false);

  if (started) return <Permissions onContinue={() => router.replace("/discovery")} />;
  if (both.some(({ isPending }) => isPending)) return null;
  if (both.every(({ state }) => state && state.status !== "undetermined"))
    return <Redirect href="/discovery" />;
  return <Welcome onContinue={() => setStarted(true)} />;
}
