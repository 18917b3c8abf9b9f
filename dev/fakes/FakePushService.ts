import { uuid } from 'expo-modules-core';

import type {
  PushHandler,
  PushNotification,
  PushPermission,
  PushService,
} from '@/services/push/PushService';

type FakePushOptions = { permission?: PushPermission; promptResult?: 'granted' | 'denied' };

export class FakePushService implements PushService {
  readonly pushToken = `fake-${uuid.v4()}`;
  /** The result of each `register` call. */
  readonly registrations: (string | null)[] = [];
  permissionStatus: PushPermission;
  private readonly promptResult: PushPermission;
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();
  private launchNotification: PushNotification | null = null;

  constructor({ permission = 'undetermined', promptResult = 'granted' }: FakePushOptions = {}) {
    this.permissionStatus = permission;
    this.promptResult = promptResult;
  }

  register(): Promise<string | null> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    const token = this.permissionStatus === 'granted' ? this.pushToken : null;
    this.registrations.push(token);
    return Promise.resolve(token);
  }

  permission(): Promise<PushPermission> {
    return Promise.resolve(this.permissionStatus);
  }

  onReceive(handler: PushHandler): () => void {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: PushHandler): () => void {
    if (this.launchNotification) handler(this.launchNotification);
    this.launchNotification = null;
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  emitNotification(notification: PushNotification): void {
    this.receiveHandlers.forEach((handler) => handler(notification));
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(notification: PushNotification): void {
    if (this.openHandlers.size === 0) this.launchNotification = notification;
    this.openHandlers.forEach((handler) => handler(notification));
  }
}
