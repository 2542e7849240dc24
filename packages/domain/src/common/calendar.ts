import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day in the user's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A UTC timestamp in the format of `Date.toISOString`. String order is time order. */
export type Instant = string;

export interface Clock {
  getCurrentTime: () => Date;
}

/** Returns the calendar day of `time` in the process's time zone. */
export function toLocalDate(time: Date | Instant): LocalDate {
  return lightFormat(new Date(time), 'yyyy-MM-dd');
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns seven consecutive dates, beginning with `weekStart`. */
export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(weekStart, dayIndex));
}

/** Returns `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns completed years on `date`. A 29 February birthday falls on 1 March in common years. */
export function computeAge(birthDate: LocalDate, date: LocalDate): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
