import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, type Instant, type LocalDate, toLocalDate } from './calendar.ts';
import { type DisplayUnit, roundToDecimals, toDisplayValue } from './units.ts';

/** An older date is formatted with its year. */
export const MAX_DAYS_WITHOUT_YEAR = 300;

/** Formats `value` with thousands separators and no trailing zeros: `3,290`, `62.5`. */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  const [integerPart = '', fractionPart] = String(roundToDecimals(value, maxDecimalCount)).split(
    '.',
  );
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined ? groupedPart : `${groupedPart}.${fractionPart}`;
}

/** Formats `+1,250`, `−1.0`. Zero has no sign. */
export function formatSignedNumber(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value);
  const numeral = decimalCount === 0 ? formatNumber(magnitude) : magnitude.toFixed(decimalCount);
  if (value === 0) return numeral;
  return `${value < 0 ? '−' : '+'}${numeral}`;
}

/** Formats a stored metric value in `unit`: `62.5 kg`, `135 lb`. */
export function formatQuantity(metricValue: number, unit: DisplayUnit): string {
  return `${formatNumber(toDisplayValue(metricValue, unit), unit.decimalCount)} ${unit.symbol}`;
}

/** Joins each number in `text` to its unit symbol with a no-break space. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (?=(?:kg|lb|st|cm|in|m|mi|s|min|bpm|kcal|g)\b)/g, '$1\u00A0');
}

/** Formats `1 set`, `3 sets`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `a`, `a and b`, `a, b and c`. */
export function formatList(phrases: readonly string[]): string {
  if (phrases.length <= 1) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

/** Formats whole seconds as `1:24`, or `1:02:05` from one hour. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor((totalSeconds % 3600) / 60);
  const paddedSeconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  if (hours === 0) return `${minutes}:${paddedSeconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`;
}

/** Formats `date` in local time with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats `Today`, `Yesterday`, `3 Jan` or `3 Jan 2025`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  const needsYear = date < addCalendarDays(today, -MAX_DAYS_WITHOUT_YEAR);
  return formatDate(date, needsYear ? 'd MMM yyyy' : 'd MMM');
}

/** Formats `09:12` when `instant` is on `today`, otherwise `3 Jan, 09:12`. */
export function formatTimestamp(instant: Instant, today: LocalDate): string {
  return format(instant, toLocalDate(instant) === today ? 'HH:mm' : 'd MMM, HH:mm');
}
