import { useDeviceRegistration } from './live/useDeviceRegistration';
import { useLiveEvents } from './live/useLiveEvents';
import { useNotificationHandling } from './live/useNotificationHandling';

/** Connects a signed-in app to the server's events and to push. Navigation must be ready. */
export function LiveUpdates(): null {
  useLiveEvents();
  useDeviceRegistration();
  useNotificationHandling();
  return null;
}
