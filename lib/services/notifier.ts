import type { Unsubscribe } from './clock';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  requestPermission(): Promise<PermissionStatus>;
  permissionStatus(): Promise<PermissionStatus>;
  /** Replaces the scheduled notification that has the same `id`. A past `atMs` fires at once. */
  schedule(id: string, atMs: number, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  clearAll(): Promise<void>;
  /** Reports each notification that the user taps, including one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}

/** Android delays notifications by minutes unless the user allows exact alarms. */
export interface ExactAlarms {
  getStatus(): 'granted' | 'denied' | 'notRequired';
  openSettings(): void;
}
