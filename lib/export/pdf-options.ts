import type { DayRange, WeekStart } from '../domain/calendar';
import type { Job } from '../domain/job';
import type { Formatter } from '../format/formatter';

/** What the user chooses in the Export sheet. */
export interface PdfChoices {
  title: string;
  senderName: string;
  showEarnings: boolean;
  showNotes: boolean;
}

export interface PdfOptions extends PdfChoices {
  jobs: readonly Job[];
  range: DayRange;
  timeZone: string;
  weekStart: WeekStart;
  formatter: Formatter;
}
