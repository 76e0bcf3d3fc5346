import { requireNativeModule } from 'expo';

interface ShiftWidgetModule {
  renderSnapshot(snapshotJson: string): void;
  scheduleRefresh(refreshAtMs: number): void;
  publishJobShortcuts(shortcuts: { id: string; label: string; target: string }[]): Promise<void>;
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): void;
}

/** Throws on every platform but Android. */
export function getAndroidModule(): ShiftWidgetModule {
  return requireNativeModule<ShiftWidgetModule>('ShiftWidgetModule');
}
