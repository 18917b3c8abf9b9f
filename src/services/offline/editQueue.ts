import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { showToast } from '@/components/ui';
import { useEditQueueStore } from '@/store/editQueueStore';

export const MAX_QUEUED_EDIT_COUNT = 1_000;

/** Server data that can be edited offline. `TEdit` must survive a JSON round trip. */
export interface EditableResource<TData, TEdit> {
  /** Stored with each queued edit, so it must not change between app versions. */
  name: string;
  /** The exact key of the query that holds the server's `TData`. */
  queryKey: QueryKey;
  /** Key prefixes of the other queries that a confirmed edit invalidates. */
  dependentQueryKeys?: QueryKey[];
  /** Returns `data` with `edit` applied. Must be pure and idempotent. */
  applyEdit(data: TData, edit: TEdit): TData;
  /** Sends `edit` to the API. Must be idempotent, because a response can be lost. */
  sendEdit(edit: TEdit): Promise<unknown>;
  /** Returns the sentence shown before the server's reason, such as "Couldn’t add AAPL." */
  describeRefusal(edit: TEdit): string;
}

/**
 * Shows `edit` at once and sends it, in order, as soon as the API is reachable.
 *
 * Returns false, and shows an error toast, if the queue is full.
 */
export function enqueueEdit<TData, TEdit>(
  resource: EditableResource<TData, TEdit>,
  edit: TEdit,
): boolean {
  const { edits } = useEditQueueStore.getState();
  if (edits.length >= MAX_QUEUED_EDIT_COUNT) {
    const message = `${resource.describeRefusal(edit)} Too many changes are waiting to sync.`;
    showToast({ message, tone: 'error' });
    return false;
  }
  useEditQueueStore.setState({ edits: [...edits, { resourceName: resource.name, edit }] });
  return true;
}

/**
 * Returns the `select` option that overlays the unconfirmed edits on the resource's query.
 *
 * The query cache holds only confirmed data, so removing an edit from the queue rolls it back.
 */
export function usePendingEdits<TData, TEdit>(
  resource: EditableResource<TData, TEdit>,
): (data: TData) => TData {
  const pendingEdits = useEditQueueStore(
    useShallow(({ edits }) => edits.filter(({ resourceName }) => resourceName === resource.name)),
  );
  return useCallback(
    (data) =>
      pendingEdits.reduce((result, { edit }) => resource.applyEdit(result, edit as TEdit), data),
    [pendingEdits, resource],
  );
}
