import Papa from 'papaparse';
import { matchColumns, type Columns, type Field } from './columns';
import { FileProblem, MAX_ROW_COUNT } from './file-text';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header can follow a `sep=` line, titles and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 50;

export interface Row {
  /** The one-based line of the file on which the row begins. */
  line: number;
  cells: string[];
}

export interface Table {
  columns: Columns;
  rows: Row[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columns: Columns;
}

/** The delimiter is the one under which a row reads as a header, so title rows cannot mislead. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const columns = matchColumns(cells.map((cell) => cell.normalize('NFKC').trim()));
      if (columns) return { delimiter, rowIndex, columns };
    }
  }
  throw new FileProblem('noTimeColumns');
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.join('').split('\n').length - 1;
}

/** Returns the non-empty rows below the header, with trimmed cells. */
export function readTable(fileText: string): Table {
  if (fileText.trim() === '') throw new FileProblem('empty');
  // UTF-16 without a byte order mark decodes as UTF-8 with a NUL between the letters.
  if (fileText.includes('\0')) throw new FileProblem('notUtf8');
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex: headerIndex, columns } = findHeader(text);

  const rows: Row[] = [];
  let rowIndex = 0;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      // A stray quote merges the following rows into one cell, which would lose them silently.
      if (errors.length > 0) throw new FileProblem('unclosedQuote', { line });
      const cells = data.map((cell) => cell.trim());
      if (rowIndex > headerIndex && cells.some(Boolean)) rows.push({ line, cells });
      if (rows.length > MAX_ROW_COUNT) throw new FileProblem('tooManyRows');
      rowIndex += 1;
      line += 1 + countLineBreaks(data);
    },
  });
  if (rows.length === 0) throw new FileProblem('empty');
  return { columns, rows };
}

/** Some trackers write "-" for an empty cell. */
export function getCellAt({ cells }: Row, index: number | undefined): string {
  const cell = index === undefined ? '' : (cells[index] ?? '');
  return cell === '-' ? '' : cell;
}

export function getCell(row: Row, columns: Columns, field: Field): string {
  return getCellAt(row, columns.indexes[field]);
}
