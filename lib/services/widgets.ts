export interface WidgetButton {
  icon: 'start' | 'break' | 'stop' | 'open';
  label: string;
  accessibilityLabel: string;
  isPrimary: boolean;
  /** A button either sends the command `target` or opens the app at `url`. */
  target?: string;
  url?: string;
}

/** iOS stores this in UserDefaults, which rejects null, so absent values are omitted. */
export type WidgetSnapshot = {
  state: 'noJobs' | 'idle' | 'running' | 'onBreak' | 'overLimit' | 'needsReview' | 'expired';
  runningShiftId?: string;
  jobName: string;
  colorHex: string;
  workedMsAtSnapshot: number;
  snapshotAtUtc: number;
  onBreak: boolean;
  todayTotalMs: number;

  /** The instants at which the live timers read 0:00. Present only while the timers advance. */
  workedOriginUtc?: number;
  todayOriginUtc?: number;
  /** Native layouts have no access to the app's strings or theme, so they receive both here. */
  workedText: string;
  todayText: string;
  todayLabel: string;
  statusText: string;
  isWarning: boolean;
  accessibilityLabel: string;
  colors: { background: string; text: string; muted: string; fill: string; warning: string };
  /** Opened by a press outside the buttons. */
  url: string;
  /** The small size shows the first `smallButtonCount`. */
  buttons: WidgetButton[];
  smallButtonCount: number;
};

/** The current snapshot, then the ones that replace it while the app is not running. */
export type WidgetTimeline = [current: WidgetSnapshot, ...future: WidgetSnapshot[]];

export interface WidgetPublisher {
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
  /** Lists the jobs that voice actions and shortcuts can name, most recently used first. */
  publishJobs(jobs: { id: string; name: string }[]): Promise<void>;
}
