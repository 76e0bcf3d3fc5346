import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDay } from '../../lib/domain/calendar';

export type TabRoutes = Record<'Today' | 'Jobs' | 'History' | 'Reports', undefined>;

/** The job's unsaved rate, for the worked examples. */
export interface RateParams {
  rateMinor: number;
  currency: string;
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  JobEditor: { jobId?: string };
  PayRules: RateParams;
  OvertimeRule: RateParams;
  PremiumRule: RateParams & { index: number };
  AutoBreakRule: RateParams;
  RoundingRule: RateParams;
  PayPeriod: undefined;
  ShiftEditor: { shiftId: string } | { jobId: string; day: LocalDay };
  DayShifts: { day: LocalDay; jobIds: string[] | null };
  Settings: undefined;
  OpenFile: undefined;
  Paywall: undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
