export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushNotification = { threadId: string };

export type PushHandler = (notification: PushNotification) => void;

export type PushService = {
  /** Prompts for permission if it is undetermined. Returns the device token, or null if denied. */
  register(): Promise<string | null>;
  permission(): Promise<PushPermission>;
  /** Subscribes to notifications that arrive in the foreground. Returns the unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Subscribes to taps. A tap that preceded the subscription, as at launch, is delivered once. */
  onOpen(handler: PushHandler): () => void;
};
