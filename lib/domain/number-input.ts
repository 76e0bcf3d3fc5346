/** Arabic-script keypads produce their own digits and decimal separator. */
function normalizeDigits(text: string): string {
  return text
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');
}

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Returns the integer and fraction digits, or null if `text` is malformed or ambiguous. */
function splitNumber(text: string, fractionDigits: number): [string, string] | null {
  const plainMatch = PLAIN_NUMBER.exec(text);
  const groupedMatch = GROUPED_NUMBER.exec(text);
  // Both patterns match "1,200". The unit decides: a group without decimals, a fraction with
  // three, and ambiguous otherwise.
  if (groupedMatch && (!plainMatch || fractionDigits === 0)) {
    return [(groupedMatch[1] ?? '').replace(/\D/g, ''), groupedMatch[3] ?? ''];
  }
  if (groupedMatch && fractionDigits < 3) return null;
  return plainMatch && /\d/.test(text) ? [plainMatch[1] ?? '', plainMatch[2] ?? ''] : null;
}

/**
 * Parses a non-negative number with either decimal separator and optional grouping, and returns it
 * × 10^`fractionDigits`. Returns null if that is not an integer, or if the text is ambiguous.
 */
export function parseScaledDecimal(text: string, fractionDigits: number): number | null {
  const parts = splitNumber(normalizeDigits(text), fractionDigits);
  if (!parts) return null;
  const fraction = parts[1].replace(/0+$/, '');
  if (fraction.length > fractionDigits) return null;
  return Number(parts[0] + fraction.padEnd(fractionDigits, '0'));
}

/** The inverse of `parseScaledDecimal`, without trailing zeros. */
export function toScaledDecimalText(
  value: number,
  fractionDigits: number,
  separator: string,
): string {
  return String(value / 10 ** fractionDigits).replace('.', separator);
}

/** Parses "7.5", "7,5" or "7:30" as minutes. */
export function parseHours(text: string): number | null {
  const normalized = normalizeDigits(text);
  const clockMatch = /^(\d+):([0-5]\d)$/.exec(normalized);
  if (clockMatch) return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(normalized)) return null;
  return Math.round(Number(normalized.replace(',', '.')) * 60);
}

/** The inverse of `parseHours`: "7.5" for quarter hours, otherwise "7:20". */
export function toHoursText(minutes: number, separator: string): string {
  if (minutes % 15 === 0) return String(minutes / 60).replace('.', separator);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
