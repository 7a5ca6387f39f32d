import { z } from 'zod';

export const errorBodySchema = z.object({ code: z.string() });

const OUTAGE_STATUS_CODES = [401, 408, 429, 502, 503, 504];

/** A failed request. The message holds only the code and status, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    /** Null when no response arrived. */
    readonly statusCode: number | null = null,
  ) {
    super(`Request failed with code=${code}, statusCode=${statusCode}.`);
  }

  /** Whether the cause is the connection, session or service, so any request would fail. */
  get isOutage(): boolean {
    return (
      this.statusCode === null || OUTAGE_STATUS_CODES.includes(this.statusCode)
    );
  }

  /**
   * Whether the same request may succeed later. An `unknown` code means that
   * the response came from a proxy or captive portal, not from the API.
   */
  get isTransient(): boolean {
    return (
      this.isOutage || (this.statusCode ?? 0) >= 500 || this.code === 'unknown'
    );
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}
