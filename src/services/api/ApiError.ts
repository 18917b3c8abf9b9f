import { z } from 'zod';

const NETWORK_ERROR_MESSAGE = 'Can’t reach Tickerlight. Check your connection and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  quota: z.enum(['questions', 'screens', 'alerts']).nullish(),
});

type ErrorBody = z.infer<typeof errorBodySchema>;

export type QuotaName = NonNullable<ErrorBody['quota']>;

/** A failed API request. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  /** The exhausted free-tier quota of a 402 response. */
  readonly quota: QuotaName | undefined;

  constructor(status: number | null, { code, message, quota }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.quota = quota ?? undefined;
  }

  /** A `body` in another format than the API's, such as a proxy's HTML, gets a generic message. */
  static fromResponse(status: number, body: unknown): ApiError {
    const { data } = errorBodySchema.safeParse(body);
    return new ApiError(status, data ?? { code: 'unknownError', message: UNKNOWN_ERROR_MESSAGE });
  }

  static fromNetworkFailure(): ApiError {
    return new ApiError(null, { code: 'networkError', message: NETWORK_ERROR_MESSAGE });
  }

  /** Whether the request failed because the API could not be reached or was out of service. */
  get isUnavailable(): boolean {
    return this.status === null || [502, 503, 504].includes(this.status);
  }
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNKNOWN_ERROR_MESSAGE;
}

/** A 402 opens the Paywall, so the caller shows no error for it. */
export function isQuotaError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 402;
}
