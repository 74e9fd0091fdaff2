import * as v from "valibot"

import { isWithinLength } from "@/domain/text"
import { MAX_TRIP_NAME_CHARACTERS } from "@/domain/trip"

/** The rules for a trip's name, shared by the rename form and the backup import. */
export const tripNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty("Give the trip a name."),
  v.check(
    (name) => isWithinLength(name, MAX_TRIP_NAME_CHARACTERS),
    `A trip’s name can be up to ${MAX_TRIP_NAME_CHARACTERS} characters.`,
  ),
)
