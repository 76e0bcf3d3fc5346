import type { Clock } from '../lib/services/clock';
import type { NotificationText, Notifier, PermissionStatus } from '../lib/services/notifier';

export interface FakeNotification extends NotificationText {
  id: string;
  atMs: number;
}

/** Fires its scheduled notifications as `clock` passes them, as the system does with the app closed. */
export class FakeNotifier implements Notifier {
  readonly scheduled = new Map<string, FakeNotification>();
  readonly fired: FakeNotification[] = [];
  status: PermissionStatus = 'undetermined';
  /** What the user answers in the system's permission dialog. */
  answer: PermissionStatus = 'granted';
  requestCount = 0;
  onFire: (notification: FakeNotification) => void = () => undefined;
  private readonly tapListeners = new Set<(id: string) => void>();

  constructor(private readonly clock: Clock) {
    clock.subscribe(() => this.fireDueNotifications());
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.requestCount += 1;
    if (this.status === 'undetermined') this.status = this.answer;
    return this.status;
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async schedule(id: string, atMs: number, text: NotificationText): Promise<void> {
    this.scheduled.set(id, { id, atMs, ...text });
    this.fireDueNotifications();
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async clearAll(): Promise<void> {
    this.scheduled.clear();
    this.fired.length = 0;
  }

  subscribeToTaps(listener: (id: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tap(id: string): void {
    this.tapListeners.forEach((listener) => listener(id));
  }

  private fireDueNotifications(): void {
    const dueNotifications = [...this.scheduled.values()].filter(
      ({ atMs }) => atMs <= this.clock.getNow(),
    );
    for (const notification of dueNotifications.sort((first, second) => first.atMs - second.atMs)) {
      this.scheduled.delete(notification.id);
      if (this.status !== 'granted') continue;
      this.fired.push(notification);
      this.onFire(notification);
    }
  }
}
