import type { AdminCall } from "./api";

export class AdminError extends Error {
  /** The companion's error code, or `unreachable`. */
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** The same client serves the page and the command. */
export function adminClient({ origin, token }: { origin: string; token: string }): AdminCall {
  return async (name, ...[input]) => {
    const response = await fetch(`${origin}/api/${name}`, {
      method: "POST",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: JSON.stringify(input ?? {}),
    }).catch(() => {
      throw new AdminError("unreachable", "The companion does not answer.");
    });
    const body = await response.json();
    if (!response.ok) throw new AdminError(body.code, body.message);
    return body;
  };
}
