import { isExists } from 'date-fns/isExists';
import { foldText } from '../../common/index.ts';
import { EXPORT_AGAIN_ADVICE, WorkoutExportError } from './errors.ts';
import { parseCellNumber } from './quantities.ts';

/** `YYYY-MM-DDTHH:mm` without a time zone. It has no seconds, because spreadsheets drop them. */
export type LocalTime = string;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** English, Dutch, French, German, Italian, Portuguese and Spanish, without accents. */
const MONTH_PATTERNS = [
  /\b(jan|ene|gen)/,
  /\bfe[bv]/,
  /\b(mar|mrt|mrz)/,
  /\ba[pbv]r/,
  /\b(ma[yig]|mei)/,
  /\b(jun|juin|giu)/,
  /\b(jul|juil|lug)/,
  /\b(aug|ago|aou)/,
  /\bse[pt]/,
  /\bo[ckut]t/,
  /\bnov/,
  /\b(de[cz]|dic)/,
];

const TIME_PATTERN = /^(.*?)[\st](\d\d?):([0-5]\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?\s?m\.?)?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[./-](\d\d?)[./-]\d{2,4}\b/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;

/** Infers the order of dates such as `03/02/2026` from those of `texts` that allow only one. */
export function inferDateOrder(texts: Iterable<string>): DateOrder {
  const orders = new Set<DateOrder>();
  let ambiguousDate: string | undefined;
  for (const text of texts) {
    const [date, first, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
    if (date === undefined) continue;
    if (Number(first) > 12) orders.add('dayFirst');
    if (Number(second) > 12) orders.add('monthFirst');
    if (Number(first) !== Number(second)) ambiguousDate ??= date;
  }
  if (orders.size !== 1 && ambiguousDate !== undefined) {
    throw new WorkoutExportError(
      `Fettle can’t tell the day from the month in this file’s dates, such as ${ambiguousDate}. ${EXPORT_AGAIN_ADVICE}`,
    );
  }
  return orders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
}

/** Returns the year, the month and the day, or an empty array. */
function parseDateParts(text: string, order: DateOrder): number[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const isYearFirst = first >= MIN_YEAR;
  const namedMonth = MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
  if (namedMonth > 0 && numbers.length === 2) {
    return isYearFirst ? [first, namedMonth, second] : [second, namedMonth, first];
  }
  if (numbers.length !== 3) return [];
  if (isYearFirst) return numbers;
  if (!YEAR_LAST_PATTERN.test(text)) return [];
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `undefined` unless `text` has a date and a time of day. Hermes cannot parse these. */
export function parseLocalTime(text: string, order: DateOrder): LocalTime | undefined {
  const [, dateText, hourText, minuteText, dayPeriod] = TIME_PATTERN.exec(foldText(text)) ?? [];
  if (dateText === undefined) return undefined;

  const [writtenYear = 0, month = 0, day = 0] = parseDateParts(dateText, order);
  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const periodStartHour = dayPeriod === 'p' ? 12 : 0;
  const hour = dayPeriod ? periodStartHour + (Number(hourText) % 12) : Number(hourText);
  if (year < MIN_YEAR || year > MAX_YEAR || hour > 23) return undefined;
  if (!isExists(year, month - 1, day)) return undefined;
  return `${year}-${padNumber(month)}-${padNumber(day)}T${padNumber(hour)}:${minuteText}`;
}

/** Parses seconds (`3840`), `1:04:00`, `45s`, `38min`, `2h 18m` or `1小时13分钟`. Otherwise 0. */
export function parseDurationMin(text: string): number {
  const seconds = parseCellNumber(text, Infinity);
  if (seconds >= 0) return Math.round(seconds / 60);
  const hours = /^(\d+)\s*(h|std|小时|:)/i.exec(text)?.[1] ?? 0;
  const minutes = (/(\d+)\s*(m|分)/i.exec(text) ?? /:(\d+)/.exec(text))?.[1] ?? 0;
  return 60 * Number(hours) + Number(minutes);
}
