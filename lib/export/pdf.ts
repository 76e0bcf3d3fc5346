import { mapBatches, type ProgressListener } from '../domain/batches';
import type { DaySegment } from '../domain/day-segments';
import { getJobById } from '../domain/job';
import { buildReport, type JobTotals, type Report } from '../domain/report';
import { t } from '../i18n';
import type { PdfDocument } from '../services/files';
import { markup, type Markup } from './html';
import type { PdfOptions } from './pdf-options';
import {
  createTableRenderer,
  groupIntoTables,
  renderAmounts,
  renderPayLine,
} from './pdf-shift-tables';
import { buildStyleSheet, getPage } from './pdf-style';

/** About a thousand rows between progress updates. */
const TABLE_BATCH_SIZE = 50;

function renderFact(label: string, value: string): Markup {
  return markup`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`;
}

function renderHeader({ title, senderName, range, timeZone, formatter }: PdfOptions): Markup {
  const dates = [range.startDay, range.endDay - 1].map((day) =>
    formatter.formatDay(day, 'dayMonthYearLong'),
  );
  return markup`<header>
    ${title && markup`<div class="eyebrow">${t('pdf.defaultTitle')}</div>`}
    <h1><bdi>${title || t('pdf.defaultTitle')}</bdi></h1>
    <dl>
      ${senderName && renderFact(t('pdf.from'), senderName)}
      ${renderFact(t('pdf.period'), [...new Set(dates)].join(' – '))}
      ${renderFact(t('pdf.timeZone'), timeZone.replace(/_/g, ' '))}
    </dl>
  </header>`;
}

function renderTotals(report: Report, { formatter, showEarnings }: PdfOptions): Markup {
  const amounts = report.earnings.map(({ currency, amountMinor }) =>
    renderFact(t('pdf.totalAmount', { currency }), formatter.formatMoney(amountMinor, currency)),
  );
  return markup`<dl class="totals">
    ${renderFact(t('pdf.totalHours'), formatter.formatHours(report.workedMin))}${showEarnings && amounts}
  </dl>`;
}

function renderJobRow(totals: JobTotals, { jobs, formatter, showEarnings }: PdfOptions): Markup {
  const job = getJobById(jobs, totals.jobId);
  return markup`<tr>
    <td class="text"><span class="dot" style="background:${job.colorHex}"></span><bdi>${job.name}</bdi>${
      showEarnings && totals.lines.map((line) => renderPayLine(line, line.currency, formatter))
    }</td>
    <td>${formatter.formatHours(totals.workedMin)}</td>
    <td>${(totals.workedMin / 60).toFixed(2).replace('.', formatter.locale.decimalSeparator)}</td>
    ${showEarnings && markup`<td>${renderAmounts(totals.earnings, formatter)}</td>`}
  </tr>`;
}

function renderSummary(report: Report, options: PdfOptions): Markup {
  return markup`<h2>${t('pdf.summary')}</h2><table>
    <thead><tr>
      <th class="text">${t('common.job')}</th>
      <th style="width:14%">${t('pdf.hours')}</th>
      <th style="width:14%">${t('pdf.decimalHours')}</th>
      ${options.showEarnings && markup`<th style="width:24.5%">${t('pdf.amount')}</th>`}
    </tr></thead>
    <tbody>${report.byJob.map((totals) => renderJobRow(totals, options))}</tbody>
  </table><p class="explanation">${t('pdf.explanation')}</p>`;
}

/** Returns a self-contained document. Its content security policy forbids any request or script. */
export async function buildPdfDocument(
  segments: readonly DaySegment[],
  options: PdfOptions,
  onProgress?: ProgressListener,
): Promise<Omit<PdfDocument, 'fileName'>> {
  const page = getPage(options.formatter.locale.regionCode);
  const report = buildReport(segments);
  const renderTable = createTableRenderer(options);
  const tables = await mapBatches(
    groupIntoTables(segments, options),
    (batch) => batch.map(renderTable),
    onProgress,
    TABLE_BATCH_SIZE,
  );
  const html = markup`<!doctype html><html lang="en"><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${options.title || t('pdf.defaultTitle')}</title>
    <style>${buildStyleSheet(page)}</style>
  </head><body>
    ${renderHeader(options)}${renderTotals(report, options)}${renderSummary(report, options)}${tables}
  </body></html>`;
  return { html: html.source, page };
}
