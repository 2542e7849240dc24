import Papa from 'papaparse';
import { formatNumber } from '../../common/index.ts';
import { EXPORT_AGAIN_ADVICE, WorkoutExportError } from './errors.ts';
import { findLayout, type Layout } from './layout.ts';

const CHUNK_LENGTH = 100_000;
const MAX_HEADER_ROW_NUMBER = 20;

export interface Table {
  layout: Layout;
  delimiter: string;
  headerRowNumber: number;
  /** The text after the header row, with LF line endings. */
  body: string;
}

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** Finds the header row, which a spreadsheet can put below a title or a `sep=` line. */
export function findTable(text: string): Table {
  const content = text.replace(/\r\n?/g, '\n');
  let offset = 0;
  for (const [index, line] of content.split('\n', MAX_HEADER_ROW_NUMBER).entries()) {
    offset += line.length + 1;
    const { data, meta } = Papa.parse<string[]>(line.slice(0, CHUNK_LENGTH));
    const layout = findLayout(data[0] ?? []);
    if (layout) {
      const body = content.slice(offset);
      return { layout, delimiter: meta.delimiter, headerRowNumber: index + 1, body };
    }
  }
  throw new WorkoutExportError(
    'This isn’t a workout export from Strong or Hevy. Choose the CSV file that the app exported.',
  );
}

function createQuoteError(rowNumber: number): WorkoutExportError {
  return new WorkoutExportError(
    `A quotation mark in row ${formatNumber(rowNumber)} is never closed. ${EXPORT_AGAIN_ADVICE}`,
  );
}

/** Yields the rows of `table` in chunks, each with the fraction of the text read so far. */
export function* readChunks(table: Table): Generator<{ rows: CsvRow[]; fraction: number }> {
  const { body, delimiter } = table;
  let rowNumber = table.headerRowNumber;
  let offset = 0;
  while (offset < body.length) {
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(body.slice(offset, offset + CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      step: (result) => results.push(result),
    });
    // The end of a chunk cuts its last row, with which the next chunk starts.
    if (offset + CHUNK_LENGTH < body.length) results.pop();
    const readLength = results.at(-1)?.meta.cursor;
    if (!readLength) throw createQuoteError(rowNumber + 1);

    const rows: CsvRow[] = [];
    for (const { data: cells, errors } of results) {
      rowNumber += 1;
      if (errors.some(({ code }) => code === 'MissingQuotes')) throw createQuoteError(rowNumber);
      rows.push({ rowNumber, cells });
    }
    offset += readLength;
    yield { rows, fraction: offset / body.length };
  }
}
