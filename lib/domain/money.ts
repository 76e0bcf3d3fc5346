import { getCurrencyExponent } from './currencies';

const MAX_RATE_MAJOR = 10_000_000;
/** 100 % in basis points. */
const FULL_BASIS_POINTS = 10_000;

export interface Money {
  currency: string;
  amountMinor: number;
}

/** Returns `minutes` × `rateMinor` ÷ 60, rounded half-up. */
export function calculateEarnings(minutes: number, rateMinor: number): number {
  return Math.floor((minutes * rateMinor + 30) / 60);
}

/** Returns a share of the unrounded earnings, rounded half-up. The product can exceed 2^53. */
export function calculateEarningsShare(
  minutes: number,
  rateMinor: number,
  basisPoints: number,
): number {
  if (minutes === 0) return 0;
  const divisor = BigInt(60 * FULL_BASIS_POINTS);
  const product = BigInt(minutes) * BigInt(rateMinor) * BigInt(basisPoints);
  return Number((product + divisor / BigInt(2)) / divisor);
}

export function getMaxRateMinor(currency: string): number {
  return MAX_RATE_MAJOR * 10 ** getCurrencyExponent(currency);
}

/** Adds `amountMinor` to the entry for `currency` in `totals`, which stays sorted by currency. */
export function addToTotals(totals: Money[], currency: string, amountMinor: number): void {
  for (const total of totals) {
    if (total.currency === currency) {
      total.amountMinor += amountMinor;
      return;
    }
  }
  totals.push({ currency, amountMinor });
  totals.sort((first, second) => (first.currency < second.currency ? -1 : 1));
}

/** Returns plain digits without grouping, such as "1234.50". */
export function toDecimalText(amountMinor: number, currency: string, separator = '.'): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent).replace('.', separator);
}
