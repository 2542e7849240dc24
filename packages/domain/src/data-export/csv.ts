import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Formats the `fields` of `rows` as CSV with a header line. Text that a spreadsheet would evaluate
 * as a formula gets a leading apostrophe.
 */
export function formatCsv<Row>(rows: readonly Row[], fields: (keyof Row & string)[]): string {
  const data = rows.map((row) => fields.map((field) => row[field]));
  return BYTE_ORDER_MARK + Papa.unparse([fields, ...data], { escapeFormulae: true });
}
