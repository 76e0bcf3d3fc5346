import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** Number of decimal digits in the minor unit. */
  exponent: number;
}

/** ISO 4217 entries for metals, funds, accounting units and tests. */
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

const CURRENCIES_MISSING_FROM_PACKAGE: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', exponent: 2 },
];

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, exponent: digits }))
  .concat(CURRENCIES_MISSING_FROM_PACKAGE)
  .sort((first, second) => (first.code < second.code ? -1 : 1));

const exponentsByCode = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));

export function isCurrencyCode(code: string): boolean {
  return exponentsByCode.has(code);
}

export function getCurrencyExponent(code: string): number {
  const exponent = exponentsByCode.get(code);
  if (exponent === undefined) throw new RangeError(`code "${code}" is not an ISO 4217 currency.`);
  return exponent;
}

export function getDefaultCurrency(localeCurrencyCode: string | null): string {
  return localeCurrencyCode !== null && isCurrencyCode(localeCurrencyCode)
    ? localeCurrencyCode
    : 'USD';
}

/** Matches the code or name, ignoring case. Codes that start with `query` come first. */
export function searchCurrencies(query: string): Currency[] {
  const upperCaseQuery = query.trim().toUpperCase();
  const codeMatches = CURRENCIES.filter(({ code }) => code.startsWith(upperCaseQuery));
  const nameMatches = CURRENCIES.filter(({ name }) => name.toUpperCase().includes(upperCaseQuery));
  return [...new Set([...codeMatches, ...nameMatches])];
}
