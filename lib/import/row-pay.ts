import { validateRate } from '../domain/job';
import { HOUR_MS } from '../domain/time';
import { findCurrency, parseAmount, parseDurationMs } from './amount-cells';
import type { Columns } from './columns';
import { RowProblem } from './skipped-row';
import { getCell, type Row } from './table';

export interface RowPay {
  /** Null if the row has neither a rate nor an amount. */
  rateMinor: number | null;
  currency: string;
  isCurrencyAssumed: boolean;
  /** The file's own figures, which the preview compares with the calculated ones. */
  statedMs: number | null;
  statedAmountMinor: number | null;
}

/** Without a rate, it is the row's amount ÷ its stated duration, or else ÷ `workedMs`. */
export function readPay(
  row: Row,
  columns: Columns,
  workedMs: number,
  assumedCurrency: string,
): RowPay {
  const currencyCell = getCell(row, columns, 'currency');
  const rateCell = getCell(row, columns, 'rate');
  const amountCell = getCell(row, columns, 'amount');
  const statedCurrency = currencyCell
    ? findCurrency(currencyCell, assumedCurrency)
    : (columns.currency ?? findCurrency(rateCell || amountCell, assumedCurrency));
  if (currencyCell && !statedCurrency) throw new RowProblem('unknownCurrency', currencyCell);
  const currency = statedCurrency ?? assumedCurrency;

  const statedMs = parseDurationMs(getCell(row, columns, 'duration'));
  const statedAmountMinor = amountCell ? parseAmount(amountCell, currency) : null;
  const paidMs = statedMs || workedMs;
  const derivedRateMinor =
    statedAmountMinor && paidMs
      ? Math.round((statedAmountMinor * HOUR_MS) / paidMs)
      : statedAmountMinor;
  const rateMinor = rateCell ? parseAmount(rateCell, currency) : derivedRateMinor;
  if (rateMinor === null && (rateCell || amountCell))
    throw new RowProblem('unreadableRate', rateCell || amountCell);
  if (rateMinor !== null && validateRate(rateMinor, currency)) throw new RowProblem('rateTooHigh');

  // A shared symbol such as "$" follows the assumed currency too.
  const isCurrencyAssumed =
    statedCurrency === null || /[$¥]/.test(currencyCell + rateCell + amountCell);
  return { rateMinor, currency, isCurrencyAssumed, statedMs, statedAmountMinor };
}
