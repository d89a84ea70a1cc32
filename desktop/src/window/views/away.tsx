import { AdminError } from "../../admin/client";
import { Logo } from "../components/logo";
import { strings } from "../strings";

function explain(error: Error): { title: string; hint: string } {
  const code = error instanceof AdminError ? error.code : "";
  if (code === "wrong_token") return strings.away.noToken;
  return code === "unreachable" ? strings.away.stopped : { title: strings.away.failed, hint: error.message };
}

/** Shown instead of the page, so that no stale code or status is taken for the present one. */
export function AwayView({ error }: { error: Error }) {
  const { title, hint } = explain(error);
  return (
    <main
      role="alert"
      className="mx-auto flex min-h-dvh max-w-sm flex-col items-center justify-center p-5 text-center"
    >
      <Logo className="size-16" />
      <h1 className="mt-5 font-bold text-xl tracking-tight">{title}</h1>
      <p className="mt-2 text-muted">{hint}</p>
      <code className="mt-4 select-all rounded-xl border bg-card px-4 py-2 font-mono">
        {strings.away.command}
      </code>
    </main>
  );
}
