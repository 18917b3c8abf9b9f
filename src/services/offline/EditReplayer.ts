import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { ApiError, getErrorMessage } from '@/services/api/ApiError';
import { useEditQueueStore, type QueuedEdit } from '@/store/editQueueStore';

import type { EditableResource } from './editQueue';

type Resource = EditableResource<unknown, unknown>;

export const RETRY_DELAY_MS = 10_000;
/** An edit that gets this many 500 responses is rolled back, so that it cannot block the queue. */
export const MAX_SERVER_ERROR_COUNT = 6;

/** Sends the queued edits one at a time, oldest first, whenever the API is reachable. */
export class EditReplayer {
  private isRunning = false;
  private isSending = false;
  private serverErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly resources: Resource[],
  ) {}

  /** Returns the function that stops the replay. */
  start(): () => void {
    const replayEdits = (): void => void this.replayEdits();
    const unsubscribeFromQueue = useEditQueueStore.subscribe(replayEdits);
    const unsubscribeFromConnectivity = onlineManager.subscribe(replayEdits);
    this.isRunning = true;
    replayEdits();

    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromQueue();
      unsubscribeFromConnectivity();
    };
  }

  private async replayEdits(): Promise<void> {
    const [queuedEdit] = useEditQueueStore.getState().edits;
    if (!queuedEdit || this.isSending || !onlineManager.isOnline()) return;

    clearTimeout(this.retryTimer);
    this.isSending = true;
    const isSettled = await this.settleEdit(queuedEdit);
    this.isSending = false;

    if (!this.isRunning) return;
    if (isSettled) void this.replayEdits();
    else this.retryTimer = setTimeout(() => void this.replayEdits(), RETRY_DELAY_MS);
  }

  /** Returns false if `queuedEdit` stays in the queue for another attempt. */
  private async settleEdit(queuedEdit: QueuedEdit): Promise<boolean> {
    const { edit, resourceName } = queuedEdit;
    const resource = this.getResource(resourceName);
    try {
      await resource.sendEdit(edit);
      await this.commitEdit(resource, edit);
    } catch (error) {
      if (!this.isRunning || this.shouldRetryEdit(error)) return false;
      const message = `${resource.describeRefusal(edit)} ${getErrorMessage(error)}`;
      showToast({ message, tone: 'error' });
    }
    this.serverErrorCount = 0;
    this.dequeueEdit(resource, queuedEdit);
    return true;
  }

  private getResource(resourceName: string): Resource {
    const resource = this.resources.find(({ name }) => name === resourceName);
    if (!resource) throw new Error(`Unknown editable resource: resourceName=${resourceName}`);
    return resource;
  }

  private async commitEdit(resource: Resource, edit: unknown): Promise<void> {
    // A response that is already in flight may predate the edit.
    await this.queryClient.cancelQueries({ queryKey: resource.queryKey, exact: true });
    this.queryClient.setQueryData(resource.queryKey, (data: unknown) =>
      data === undefined ? undefined : resource.applyEdit(data, edit),
    );
  }

  private shouldRetryEdit(error: unknown): boolean {
    if (!(error instanceof ApiError)) return false;
    if (error.status === 500) return ++this.serverErrorCount < MAX_SERVER_ERROR_COUNT;
    // After a 401 the edit waits for the same user to sign in again.
    return error.isUnavailable || error.status === 401 || error.status === 429;
  }

  /** Removes `queuedEdit`, and refetches once the last edit of `resource` has settled. */
  private dequeueEdit(resource: Resource, queuedEdit: QueuedEdit): void {
    const edits = useEditQueueStore.getState().edits.filter((other) => other !== queuedEdit);
    useEditQueueStore.setState({ edits });
    if (edits.some(({ resourceName }) => resourceName === resource.name)) return;

    for (const queryKey of [resource.queryKey, ...(resource.dependentQueryKeys ?? [])]) {
      void this.queryClient.invalidateQueries({ queryKey });
    }
  }
}
