import * as v from "valibot"

import { storableTextSchema } from "@/domain/storable-text"
import { isWithinLength } from "@/domain/text"
import { MAX_TRIP_NAME_CHARACTERS, type Trip } from "@/domain/trip"
import { type ValidationResult, validateFields } from "@/domain/validation"

export type TripNameFields = Pick<Trip, "name">

/** The rules for a trip's name, shared by the rename form and the backup import. */
export const tripNameSchema = v.pipe(
  storableTextSchema,
  v.trim(),
  v.nonEmpty("Give the trip a name."),
  v.check(
    (name) => isWithinLength(name, MAX_TRIP_NAME_CHARACTERS),
    `A trip’s name can be up to ${MAX_TRIP_NAME_CHARACTERS} characters.`,
  ),
)

export function validateTripName(name: string): ValidationResult<TripNameFields> {
  return validateFields(v.object({ name: tripNameSchema }), { name })
}
