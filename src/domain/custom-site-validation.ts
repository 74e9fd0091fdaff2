import * as v from "valibot"

import { SITE_STYLES } from "@/domain/site"
import { storableTextSchema } from "@/domain/storable-text"
import { countCharacters, formatInteger, isWithinLength } from "@/domain/text"
import { STATE_CODES } from "@/domain/us-states"

const MIN_NAME_CHARACTERS = 2
const MAX_NAME_CHARACTERS = 80
const MAX_CITY_CHARACTERS = 80
const MAX_DESCRIPTION_CHARACTERS = 2000
const MIN_YEAR = 1880
const MAX_YEAR = 1960

const YEAR_MESSAGE = `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`

function createTextSchema(fieldName: string, maxCharacters: number): v.GenericSchema<string> {
  return v.pipe(
    storableTextSchema,
    v.trim(),
    v.check(
      (text) => isWithinLength(text, maxCharacters),
      `The ${fieldName} can be up to ${formatInteger(maxCharacters)} characters.`,
    ),
  )
}

function createDegreesSchema(axisName: string, maxDegrees: number): v.GenericSchema<number> {
  return v.pipe(
    v.number("Drop a pin to show where the site is."),
    v.check(
      (degrees) => Math.abs(degrees) <= maxDegrees,
      `The ${axisName} must be from −${maxDegrees} to ${maxDegrees}.`,
    ),
  )
}

/** The rules for a custom site's fields, shared by the editor and the backup import. */
export const customSiteFieldsSchema = v.object({
  name: v.pipe(
    createTextSchema("name", MAX_NAME_CHARACTERS),
    v.nonEmpty("Enter the site’s name."),
    v.check(
      (name) => countCharacters(name) >= MIN_NAME_CHARACTERS,
      `The name needs at least ${MIN_NAME_CHARACTERS} characters.`,
    ),
  ),
  style: v.picklist(SITE_STYLES, "Choose a style."),
  city: createTextSchema("city", MAX_CITY_CHARACTERS),
  stateCode: v.picklist(STATE_CODES, "Choose a state."),
  latitude: createDegreesSchema("latitude", 90),
  longitude: createDegreesSchema("longitude", 180),
  yearCompleted: v.nullable(
    v.pipe(
      v.number(YEAR_MESSAGE),
      v.integer(YEAR_MESSAGE),
      v.minValue(MIN_YEAR, YEAR_MESSAGE),
      v.maxValue(MAX_YEAR, YEAR_MESSAGE),
    ),
  ),
  description: createTextSchema("description", MAX_DESCRIPTION_CHARACTERS),
})
