import * as v from "valibot"

import { type CalendarDate, isCalendarDate } from "@/domain/calendar-date"
import { storableTextSchema } from "@/domain/storable-text"
import { formatInteger, isWithinLength } from "@/domain/text"
import { type ValidationResult, validateFields } from "@/domain/validation"
import { MAX_NOTES_CHARACTERS, MIN_VISIT_DATE, RATINGS, type Visit } from "@/domain/visit"
import type { VisitDraft } from "@/domain/visit-draft"

export const NOTES_TOO_LONG_MESSAGE = `Notes can be up to ${formatInteger(MAX_NOTES_CHARACTERS)} characters.`

export type VisitFields = Pick<Visit, "visitDate" | "rating" | "notes">

/** The rules for a visit's fields, shared by the editor and the backup import. */
export function createVisitFieldsSchema(
  maxVisitDate: CalendarDate,
): v.GenericSchema<unknown, VisitFields> {
  return v.object({
    rating: v.picklist(RATINGS, "Choose a rating from 1 to 5 stars."),
    visitDate: v.pipe(
      v.string(),
      v.check(isCalendarDate, "The date isn’t a real calendar date."),
      v.minValue(MIN_VISIT_DATE, "The date can’t be before 1900."),
      v.maxValue(maxVisitDate, "The date can’t be in the future."),
    ),
    notes: v.pipe(
      storableTextSchema,
      v.check((notes) => isWithinLength(notes, MAX_NOTES_CHARACTERS), NOTES_TOO_LONG_MESSAGE),
    ),
  })
}

export function validateDraft(
  draft: VisitDraft,
  today: CalendarDate,
): ValidationResult<VisitFields> {
  // Travel to the west can move today behind a date that was valid when the draft got it.
  const isDateUnchanged = draft.visitDate === draft.initialVisitDate
  return validateFields(createVisitFieldsSchema(isDateUnchanged ? draft.visitDate : today), draft)
}
