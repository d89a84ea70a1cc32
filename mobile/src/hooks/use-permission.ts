import { useQuery, useQueryClient } from "@tanstack/react-query";
import { platform } from "@/core/platform";
import type { Platform } from "@/core/types";

/** A permission, read again each time the app comes back to the front. `state` is undefined until it is known. */
export function usePermission(name: keyof Platform["permissions"]) {
  const client = useQueryClient();
  const permission = platform.permissions[name];
  const queryKey = ["permission", name];
  const { data: state, isPending } = useQuery({ queryKey, queryFn: async () => await permission.read() });

  async function request() {
    const answer = await permission.request();
    client.setQueryData(queryKey, answer);
    return answer;
  }
  return { state, isPending, request };
}
