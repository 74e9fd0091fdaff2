import { format } from "date-fns/format"
import { isValid } from "date-fns/isValid"
import { parseISO } from "date-fns/parseISO"

/** A date on the user's calendar, as YYYY-MM-DD. It has no time zone and sorts as a string. */
export type CalendarDate = string

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/

export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, "yyyy-MM-dd")
}

/** Noon, because a daylight saving change can skip midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`)
}

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isValid(toLocalNoon(text))
}

/** "October 12, 2026" */
export function formatLongDate(date: CalendarDate): string {
  return format(toLocalNoon(date), "MMMM d, yyyy")
}

/** "Oct 12, 2026" */
export function formatShortDate(date: CalendarDate): string {
  return format(toLocalNoon(date), "MMM d, yyyy")
}
