import type { WeekStart } from './calendar';

export const PLAN_IDS = ['annual', 'monthly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const ENTITLEMENTS = ['trial', ...PLAN_IDS, 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

/** The choices that a backup carries. */
export interface Preferences {
  weekStart: WeekStart;
  allJobsWeeklyLimitMin: number | null;
  /** How long a shift is open before the "Still working?" reminder. Null turns it off. */
  reminderAfterMin: number | null;
  exportSenderName: string;
}

/** The state of this installation's prompts. "Delete all data" resets it. */
export interface PromptState {
  isNotificationPromptDismissed: boolean;
  lastBackupAt: number | null;
  backupPromptDismissedAt: number | null;
}

/** Neither a restore nor "Delete all data" changes these. */
export interface License {
  firstLaunchUtc: number;
  /** Set once the trial's end has been observed, so that moving the clock back cannot revive it. */
  hasTrialEnded: boolean;
  /** The store's last answer. */
  entitlement: Entitlement;
  entitlementCheckedAt: number;
}

export interface Settings extends Preferences, PromptState, License {
  /** Counts committed actions. Undo is valid only while it is unchanged. */
  revision: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: 1,
  allJobsWeeklyLimitMin: null,
  reminderAfterMin: 14 * 60,
  exportSenderName: '',
};

export const INITIAL_PROMPT_STATE: PromptState = {
  isNotificationPromptDismissed: false,
  lastBackupAt: null,
  backupPromptDismissedAt: null,
};
