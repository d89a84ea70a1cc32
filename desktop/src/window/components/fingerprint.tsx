import { fingerprintGroups } from "@homeward/protocol";

/** Eight groups to a line where they fit, as the command prints it. */
export function Fingerprint({ value }: { value: string }) {
  return (
    <p data-testid="fingerprint" className="max-w-[40ch] font-mono text-small leading-6">
      {fingerprintGroups(value).join(" ")}
    </p>
  );
}
