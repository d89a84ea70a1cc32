import * as z from "zod";

/**
 * What a client does about an error.
 * `wait`: nothing is wrong with the job, so it uses no attempt. `retry`: back off and try again.
 * `ask`: only the user can mend it. `distrust`: stop everything.
 */
export type Remedy = "wait" | "retry" | "ask" | "distrust";

/** Every error, with its HTTP status (0 where the companion never sends it) and its remedy. */
const ERRORS = {
  bad_request: [400, "ask"],
  too_large: [413, "ask"],
  unsupported_protocol: [426, "wait"],
  forbidden_address: [403, "ask"],
  busy: [429, "wait"],
  internal: [500, "retry"],

  wrong_code: [403, "ask"],
  code_expired: [410, "ask"],
  pairing_closed: [403, "ask"],
  device_removed: [401, "distrust"],

  invalid_name: [400, "ask"],
  invalid_path: [400, "ask"],
  invalid_move: [409, "ask"],
  name_taken: [409, "ask"],
  not_found: [404, "ask"],
  /** The file at that path is no longer the one that the request describes. */
  content_changed: [409, "ask"],

  folder_locked: [403, "ask"],
  wrong_pin: [403, "ask"],
  too_many_pins: [423, "ask"],

  unknown_transfer: [404, "retry"],
  chunk_out_of_range: [416, "retry"],
  chunk_corrupt: [422, "retry"],
  transfer_incomplete: [409, "retry"],
  hash_mismatch: [422, "retry"],
  /** A later part of an asset arrived, and the library does not hold its original. */
  original_missing: [409, "retry"],
  disk_full: [507, "wait"],
  drive_missing: [503, "wait"],

  not_paired: [0, "ask"],
  no_wifi: [0, "wait"],
  unreachable: [0, "wait"],
  local_network_denied: [0, "wait"],
  identity_changed: [0, "distrust"],
  /** The other side could not prove that it knows the pairing code. */
  impostor: [0, "distrust"],
  bad_reply: [0, "retry"],
  cancelled: [0, "wait"],
  source_changed: [0, "retry"],
  source_missing: [0, "ask"],
  source_unreadable: [0, "retry"],
  target_unwritable: [0, "retry"],
  only_in_cloud: [0, "wait"],
  photo_access_denied: [0, "wait"],
  device_full: [0, "ask"],
} as const satisfies Record<string, readonly [number, Remedy]>;

export type ErrorCode = keyof typeof ERRORS;
export const ERROR_CODES = Object.keys(ERRORS) as [ErrorCode, ...ErrorCode[]];

export const ErrorBody = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  attemptsLeft: z.int().optional(),
  /** When a folder takes PINs again, and the same as a delay for a client whose clock differs. */
  lockedUntil: z.iso.datetime().optional(),
  retryAfterMs: z.int().optional(),
  /** With `folder_locked`: the outermost folder whose PIN is needed. */
  lockedPath: z.string().optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
export type ErrorDetails = Omit<ErrorBody, "code" | "message">;

export class HomewardError extends Error {
  override readonly name = "HomewardError";
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  static fromBody({ code, message, ...details }: ErrorBody): HomewardError {
    return new HomewardError(code, message, details);
  }

  /** Keeps an error that has a code, and gives `fallback` to any other. */
  static from(error: unknown, fallback: ErrorCode = "internal"): HomewardError {
    if (error instanceof HomewardError) return error;
    const wrapped = new HomewardError(fallback, error instanceof Error ? error.message : String(error));
    wrapped.cause = error;
    return wrapped;
  }

  get status(): number {
    return ERRORS[this.code][0] || 500;
  }

  get remedy(): Remedy {
    return ERRORS[this.code][1];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is HomewardError {
  return error instanceof HomewardError && codes.includes(error.code);
}

/** Validates `value`, or throws `code` with the first field that is wrong. */
export function parse<T>(schema: z.ZodType<T>, value: unknown, code: ErrorCode = "bad_request"): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  throw new HomewardError(code, `${issue?.path.join(".") || "body"}: ${issue?.message}`);
}

export function parseJson<T>(schema: z.ZodType<T>, bytes: Uint8Array, code: ErrorCode = "bad_request"): T {
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new HomewardError(code, "The body is not JSON.");
  }
  return parse(schema, value, code);
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}
