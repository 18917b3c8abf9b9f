import type { ApiError } from './ApiError';

export type RequestFailure = {
  error: ApiError;
  method: string;
  path: string;
  /** The `Authorization` header that the request carried. */
  authorization: string | undefined;
};

type RequestFailureListener = (failure: RequestFailure) => void;

const listeners = new Set<RequestFailureListener>();

/** Calls `listener` once for each failed request, streamed or not. Returns the unsubscriber. */
export function subscribeToRequestFailures(listener: RequestFailureListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function publishRequestFailure(failure: RequestFailure): void {
  listeners.forEach((listener) => listener(failure));
}
