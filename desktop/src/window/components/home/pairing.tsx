import { RefreshCw } from "lucide-react";
import type { Overview, ShownCode } from "../../../admin/api";
import { call, useAction } from "../../lib/admin";
import { cn } from "../../lib/cn";
import { countdown, useNow } from "../../lib/time";
import { strings } from "../../strings";
import { Fingerprint } from "../fingerprint";
import { Button } from "../ui/button";
import { Panel } from "../ui/panel";
import { Note } from "../ui/tone";

const words = strings.pairing;
const PLACES = [0, 1, 2, 3, 4, 5];
const CELLS = "grid grid-cols-6 gap-2";
const CELL = "grid h-14 place-items-center rounded-xl border font-mono font-semibold text-3xl";

function Code({ code, expiresAt }: ShownCode) {
  const now = useNow();
  return (
    <div>
      <output aria-label={words.code} data-testid="pairing-code" className={CELLS}>
        {PLACES.map((place) => (
          <span key={place} className={cn(CELL, "border-accent/35 bg-page")}>
            {code[place]}
          </span>
        ))}
      </output>
      <p className="mt-2 text-center text-muted text-xs tabular-nums">
        {words.expires(countdown(expiresAt, now))}
      </p>
    </div>
  );
}

function NoCode() {
  return (
    <div aria-hidden className={CELLS}>
      {PLACES.map((place) => (
        <span key={place} className={cn(CELL, "border-outline/40 border-dashed")}>
          <span className="size-1.5 rounded-full bg-outline/60" />
        </span>
      ))}
    </div>
  );
}

export function Pairing({ pairing, name, fingerprint }: Pick<Overview, "pairing" | "name" | "fingerprint">) {
  const renew = useAction(() => call("newCode"));
  const isOpen = pairing.kind === "open";
  return (
    <Panel title={words.title} hint={isOpen ? words.hint(name) : words.idle}>
      {isOpen && <Code {...pairing} />}
      {pairing.kind === "idle" && <NoCode />}
      {pairing.kind === "lockedOut" && <Note tone="warning">{words.lockedOut}</Note>}
      <div>
        <p className="mb-1 flex flex-wrap justify-between gap-x-3 text-muted text-xs">
          <span className="font-semibold uppercase tracking-wide">{words.fingerprint}</span>
          {words.fingerprintHint}
        </p>
        <Fingerprint value={fingerprint} />
      </div>
      <Button variant={isOpen ? "outline" : "primary"} onClick={() => renew.mutate()}>
        <RefreshCw aria-hidden />
        {words.newCode}
      </Button>
    </Panel>
  );
}
