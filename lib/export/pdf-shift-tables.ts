import { getPeriodRange, type DayRange } from '../domain/calendar';
import { sumSegments, type DaySegment } from '../domain/day-segments';
import { getJobById } from '../domain/job';
import type { Money } from '../domain/money';
import type { PayLine } from '../domain/pay';
import { SECOND_MS } from '../domain/time';
import { formatDuration } from '../format/duration';
import type { Formatter } from '../format/formatter';
import { describePayLine } from '../format/pay-text';
import { t } from '../i18n';
import { markup, type Markup } from './html';
import type { PdfOptions } from './pdf-options';
import { getClockSeconds, SECONDS_PER_DAY } from './segment-times';

export interface ShiftTable {
  range: DayRange;
  segments: DaySegment[];
}

/** Returns one table per week. */
export function groupIntoTables(
  segments: readonly DaySegment[],
  { range, weekStart }: PdfOptions,
): ShiftTable[] {
  const tables: ShiftTable[] = [];
  for (const segment of segments) {
    const table = tables.at(-1);
    if (table && segment.day < table.range.endDay) {
      table.segments.push(segment);
    } else {
      const week = getPeriodRange('week', segment.day, weekStart);
      const startDay = Math.max(week.startDay, range.startDay);
      tables.push({
        range: { startDay, endDay: Math.min(week.endDay, range.endDay) },
        segments: [segment],
      });
    }
  }
  return tables;
}

export function renderAmounts(earnings: readonly Money[], formatter: Formatter): Markup[] {
  return formatter.formatTotals(earnings).map((text) => markup`<div>${text}</div>`);
}

export function renderPayLine(
  { rule, minutes, amountMinor }: PayLine,
  currency: string,
  formatter: Formatter,
): Markup {
  const line = `${describePayLine(rule, currency, formatter)} · ${formatDuration(minutes)} · ${formatter.formatMoney(amountMinor, currency)}`;
  return markup`<div class="detail">${t('pdf.included', { line })}</div>`;
}

function formatClockTime(seconds: number, formatter: Formatter): string {
  if (seconds === SECONDS_PER_DAY && formatter.locale.uses24HourClock) return '24:00';
  return formatter.formatClockTime(seconds * SECOND_MS, seconds % 60 !== 0);
}

function renderRow(
  segment: DaySegment,
  { formatter, jobs, timeZone, showEarnings, showNotes }: PdfOptions,
): Markup {
  const { shift } = segment;
  const currency = shift.currencySnapshot;
  const clockSeconds = getClockSeconds(segment, timeZone);
  return markup`<tr class="shift">
    <td class="text">${formatter.formatDay(segment.day, 'short')}</td>
    <td class="text"><bdi>${getJobById(jobs, shift.jobId).name}</bdi>${
      showNotes && shift.note && markup`<div class="detail" dir="auto">${shift.note}</div>`
    }${showEarnings && segment.lines.map((line) => renderPayLine(line, currency, formatter))}</td>
    <td>${formatClockTime(clockSeconds.start, formatter)}</td>
    <td>${formatClockTime(clockSeconds.end, formatter)}</td>
    <td>${formatDuration(segment.breakMin)}</td>
    <td>${formatDuration(segment.workedMin)}</td>
    ${
      showEarnings &&
      markup`<td>${formatter.formatMoney(shift.rateMinorSnapshot, currency)}</td>
        <td>${formatter.formatMoney(segment.earningsMinor, currency)}</td>`
    }
  </tr>`;
}

/** Returns a function that renders one table. The header is the same for all, so it is built once. */
export function createTableRenderer(options: PdfOptions): (table: ShiftTable) => Markup {
  const { formatter, showEarnings } = options;
  const timeWidth = formatter.locale.uses24HourClock ? '9.5%' : '12.5%';
  const subtotalLabel = t('pdf.subtotal');
  const columns = markup`<colgroup>
    <col style="width:12%"><col><col span="2" style="width:${timeWidth}"><col span="2" style="width:8%">
    ${showEarnings && markup`<col style="width:11%"><col style="width:13.5%">`}
  </colgroup>`;
  const header = markup`<tr>
    <th class="text">${t('pdf.date')}</th>
    <th class="text">${t('common.job')}</th>
    <th>${t('pdf.start')}</th>
    <th>${t('pdf.end')}</th>
    <th>${t('pdf.break')}</th>
    <th>${t('pdf.hours')}</th>
    ${showEarnings && markup`<th>${t('pdf.rate')}</th><th>${t('pdf.amount')}</th>`}
  </tr>`;
  return ({ range, segments }) => {
    const totals = sumSegments(segments);
    return markup`<section><table>${columns}
      <thead><tr><td class="week" colspan="${showEarnings ? '8' : '6'}">${formatter.formatDayRange(range)}</td></tr>${header}</thead><tbody>
      ${segments.map((segment) => renderRow(segment, options))}
      <tr class="subtotal">
        <td class="text" colspan="5">${subtotalLabel}</td>
        <td>${formatDuration(totals.workedMin)}</td>
        ${showEarnings && markup`<td colspan="2">${renderAmounts(totals.earnings, formatter)}</td>`}
      </tr>
    </tbody></table></section>`;
  };
}
