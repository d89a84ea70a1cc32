import { QueryClient, type UseQueryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { toast } from "sonner";
import type { AdminInput, AdminName, AdminReply } from "../../admin/api";
import { adminClient } from "../../admin/client";

/** Moves the token from the link into this tab's storage. A cookie would go to every port of the machine. */
function takeToken(): string {
  const given = new URLSearchParams(location.hash.slice(1)).get("token");
  if (given) {
    sessionStorage.setItem("token", given);
    history.replaceState(null, "", "/");
  }
  return sessionStorage.getItem("token") ?? "";
}

export const call = adminClient({ origin: location.origin, token: takeToken() });
// The link, pasted into a tab that already shows the page, changes only the fragment.
addEventListener("hashchange", () => location.reload());

// Loopback answers also while the browser believes that it is offline.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: "always" }, mutations: { networkMode: "always" } },
});

type QueryOptions<Reply> = Pick<UseQueryOptions<Reply>, "refetchInterval" | "placeholderData" | "gcTime">;

export function useAdmin<Name extends AdminName>(
  name: Name,
  options: QueryOptions<AdminReply<Name>>,
  ...input: AdminInput<Name>
) {
  return useQuery<AdminReply<Name>>({
    queryKey: [name, ...input],
    queryFn: () => call(name, ...input),
    ...options,
  });
}

/** Something that the owner does. It shows its failure, and stays pending until the page shows its effect. */
export function useAction<Reply, Input = void>(
  act: (input: Input) => Promise<Reply>,
  done?: (reply: Reply) => string,
) {
  return useMutation({
    mutationFn: act,
    onSuccess: (reply) => void (done && toast.success(done(reply))),
    onError: (error) => void toast.error(error.message),
    onSettled: () =>
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== "weighLibrary" }),
  });
}
