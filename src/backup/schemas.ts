import { parseISO } from "date-fns/parseISO"
import * as v from "valibot"

import { type PhotoRecord, SCHEMA_VERSION, type Section, type SectionRecord } from "@/backup/format"
import { BADGES } from "@/catalog/badges"
import { FEATURES } from "@/catalog/features"
import { customSiteFieldsSchema } from "@/domain/custom-site-validation"
import { SITE_SORTS } from "@/domain/site-index"
import { CORRIDOR_RADII_MILES, MAX_STOPS_PER_TRIP } from "@/domain/trip"
import { tripNameSchema } from "@/domain/trip-validation"
import { createVisitFieldsSchema } from "@/domain/visit-validation"

/** The real maximum depends on `exportedAt`, which may follow the visits. See integrity.ts. */
const LAST_CALENDAR_DATE = "9999-12-31"
const TIMESTAMP_MESSAGE = "It should be a time with its zone, like 2027-01-10T19:00:00Z."
const COUNT_MESSAGE = "It should be a whole number, 0 or more."

const idSchema = v.pipe(
  v.string(),
  v.regex(/^\P{Cc}{1,200}$/u, "It should be one line of 1 to 200 characters."),
)

/** Normalizes to UTC with milliseconds, the one form in which timestamps compare as strings. */
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(TIMESTAMP_MESSAGE),
  v.transform((text) => parseISO(text)),
  v.date(TIMESTAMP_MESSAGE),
  v.transform((instant) => instant.toISOString()),
)

const dateTextSchema = v.pipe(v.string(), v.isoDate("It should be a date like 2027-01-10."))

const countSchema = v.pipe(v.number(), v.safeInteger(COUNT_MESSAGE), v.minValue(0, COUNT_MESSAGE))

const featureIdSchema = v.picklist(
  FEATURES.map((feature) => feature.id),
  "The guide has no such feature.",
)

const badgeIdSchema = v.picklist(
  BADGES.map((badge) => badge.id),
  "There is no such badge.",
)

const metadataEntries = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema }

const endpointSchema = v.object({
  name: v.string(),
  latitude: customSiteFieldsSchema.entries.latitude,
  longitude: customSiteFieldsSchema.entries.longitude,
})

function createChoiceSchema<Choice extends string | number>(
  choices: readonly Choice[],
): v.GenericSchema<Choice> {
  return v.picklist(choices, `It should be one of these: ${choices.join(", ")}.`)
}

function createIdListSchema(itemSchema: v.GenericSchema<string>): v.GenericSchema<string[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check((ids) => new Set(ids).size === ids.length, "It lists the same item twice."),
  )
}

const sectionSchema = v.optional(v.array(v.unknown()))

/** The top-level object. Its sections are validated separately, one record at a time. */
export const headerSchema = v.object({
  format: v.string(),
  schemaVersion: v.literal(SCHEMA_VERSION, `It should be the number ${SCHEMA_VERSION}.`),
  exportedAt: v.optional(timestampSchema),
  settings: v.optional(v.object({ lastSort: v.optional(createChoiceSchema(SITE_SORTS)) })),
  customSites: sectionSchema,
  visits: sectionSchema,
  visitFeatures: sectionSchema,
  earnedBadges: sectionSchema,
  bookmarks: sectionSchema,
  trips: sectionSchema,
  photos: sectionSchema,
})

export type BackupHeader = v.InferOutput<typeof headerSchema>

export const photoSchema: v.GenericSchema<unknown, PhotoRecord> = v.object({
  id: idSchema,
  visitId: idSchema,
  order: countSchema,
  byteLength: countSchema,
  jpegBase64: v.string(),
})

export type TextSection = Exclude<Section, "photos">

export const RECORD_SCHEMAS: {
  [Name in TextSection]: v.GenericSchema<unknown, SectionRecord[Name]>
} = {
  customSites: v.object({
    ...metadataEntries,
    ...customSiteFieldsSchema.entries,
    // Many JSON encoders omit a null or default value.
    city: v.optional(customSiteFieldsSchema.entries.city, ""),
    yearCompleted: v.optional(customSiteFieldsSchema.entries.yearCompleted, null),
    description: v.optional(customSiteFieldsSchema.entries.description, ""),
    typicalFeatureIds: v.optional(createIdListSchema(featureIdSchema), []),
    isCustom: v.optional(v.literal(true, "It should be true."), true),
  }),
  visits: v.intersect([
    v.object({ ...metadataEntries, siteId: idSchema, visitDate: dateTextSchema }),
    createVisitFieldsSchema(LAST_CALENDAR_DATE),
  ]),
  visitFeatures: v.object({ visitId: idSchema, featureId: featureIdSchema }),
  earnedBadges: v.object({ badgeId: badgeIdSchema, earnedAt: timestampSchema }),
  bookmarks: v.object({ siteId: idSchema, createdAt: timestampSchema }),
  trips: v.object({
    ...metadataEntries,
    name: tripNameSchema,
    origin: endpointSchema,
    destination: v.nullish(endpointSchema, null),
    corridorRadiusMiles: createChoiceSchema(CORRIDOR_RADII_MILES),
    siteIds: v.pipe(
      createIdListSchema(idSchema),
      v.maxLength(MAX_STOPS_PER_TRIP, `A trip can have up to ${MAX_STOPS_PER_TRIP} stops.`),
    ),
  }),
}
