import { addDays } from "date-fns/addDays"
import { max } from "date-fns/max"

import { type CalendarDate, toCalendarDate } from "@/domain/calendar-date"
import type { Visit } from "@/domain/visit"

// Together, these keep every export importable, whatever either phone's clock and time zone say.

/** Returns `now`, or a later time if the clock has been set back since a visit was logged. */
export function getExportTime(now: Date, visits: Visit[]): Date {
  // Once a date has begun at UTC+12, no time zone is more than one day behind it.
  return max([now, ...visits.map((visit) => new Date(`${visit.visitDate}T00:00:00+12:00`))])
}

/** Allows one extra day, since the exporting phone may be in a time zone that is ahead. */
export function getMaxVisitDate(now: Date, exportedAt: string | undefined): CalendarDate {
  return toCalendarDate(addDays(max([now, exportedAt ?? now]), 1))
}
