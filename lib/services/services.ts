import type { ComponentType } from 'react';
import type { SqlConnection } from '../db/connection';
import type { LocalDay, WeekStart } from '../domain/calendar';
import type { Billing } from './billing';
import type { Clock, Unsubscribe } from './clock';
import type { CommandInbox } from './command-inbox';
import type { Files } from './files';
import type { ExactAlarms, Notifier } from './notifier';
import type { WidgetPublisher } from './widgets';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  weekStart: WeekStart;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A `LocalDay` in date mode, and minutes after midnight in time mode. */
  value: number;
  maximumDay?: LocalDay;
  uses24HourClock: boolean;
  onConfirm(value: number): void;
  onCancel(): void;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface System {
  appVersion: string;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Reports the links that are opened while the app is running. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Call it once the UI has mounted: after a background start, Android has no activity before. */
  getLaunchLink(): Promise<string | null>;
  openAppSettings(): Promise<void>;
  openStoreSubscriptions(): Promise<void>;
  playHaptic(kind: HapticKind): void;
  hideSplashScreen(): void;
}

/** Everything that touches the device. The entry point chooses the implementations. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  createId(): string;
  getLocale(): DeviceLocale;
  clock: Clock;
  system: System;
  notifier: Notifier;
  exactAlarms: ExactAlarms;
  billing: Billing;
  files: Files;
  widgets: WidgetPublisher;
  commandInbox: CommandInbox;
  /** Opens when mounted. The caller unmounts it after `onConfirm` or `onCancel`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
