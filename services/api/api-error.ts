/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** The server's error code, or null when the response did not come from the server. */
    readonly code: string | null,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** The sentence to show for `error`: the one in `messagesByCode`, or else a general one. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Please try again.';
  if (error.code === null) return "Couldn't reach Dayleaf. Check your connection and try again.";
  if (error.code === 'rate_limited')
    return "That's a lot of tries in a row. Wait a few minutes, then try again.";
  if (error.code === 'assistant_unavailable')
    return "The assistant isn't answering right now. This try cost you nothing.";
  return messagesByCode[error.code] ?? "That didn't work this time. Please try again in a moment.";
}
