export type Unsubscribe = () => void;

export interface Clock {
  getNow(): number;
  /** Returns the device's current IANA zone name. */
  getTimeZone(): string;
  /** Calls `listener` at least once a second while the app is in the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}
