// A spreadsheet evaluates a cell that starts with one of these characters. A leading apostrophe
// keeps it as text. Text that already has apostrophes gets one more, so unescaping is exact.

export function escapeFormula(text: string): string {
  return /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return /^'+[=+\-@\t\r]/.test(text) ? text.slice(1) : text;
}
