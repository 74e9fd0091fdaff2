import type * as v from "valibot"

import type { City } from "@/domain/city-search"
import { customSiteFieldsSchema } from "@/domain/custom-site-validation"
import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import type { CustomSite, SiteStyle } from "@/domain/site"
import type { StateCode } from "@/domain/us-states"
import { type FieldErrors, type ValidationResult, validateFields } from "@/domain/validation"

/** A pin that has moved farther than this from the chosen city's center is not in that city. */
const MAX_CITY_RADIUS_MILES = 25

export interface CustomSiteForm {
  name: string
  style: SiteStyle | null
  coordinates: Coordinates | null
  city: string
  stateCode: StateCode | null
  yearText: string
  description: string
}

export type CustomSiteFields = v.InferOutput<typeof customSiteFieldsSchema>
export type CustomSiteErrors = FieldErrors<CustomSiteFields>

export interface PickedLocation {
  coordinates: Coordinates
  /** The city that the user last chose in the search. The pin may have moved since. */
  city?: City
}

export function createEmptyForm(name = ""): CustomSiteForm {
  return {
    name,
    style: null,
    coordinates: null,
    city: "",
    stateCode: null,
    yearText: "",
    description: "",
  }
}

export function createFormFromSite(site: CustomSite): CustomSiteForm {
  const { name, style, latitude, longitude, city, stateCode, yearCompleted, description } = site
  const coordinates = { latitude, longitude }
  const yearText = String(yearCompleted ?? "")
  return { name, style, coordinates, city, stateCode, yearText, description }
}

type FindStateCode = (coordinates: Coordinates) => StateCode | null

function isInCity(coordinates: Coordinates, city: City, findStateCode: FindStateCode): boolean {
  // The simplified outlines put a few city centers offshore or across a border.
  const isSameState = [null, city.stateCode, findStateCode(city)].includes(
    findStateCode(coordinates),
  )
  return isSameState && getDistanceMiles(city, coordinates) <= MAX_CITY_RADIUS_MILES
}

/** Returns the fields that `location` fills in. A dropped pin never overrides the user's state. */
export function getLocationChanges(
  form: CustomSiteForm,
  { coordinates, city }: PickedLocation,
  findStateCode: FindStateCode,
): Partial<CustomSiteForm> {
  if (city && isInCity(coordinates, city, findStateCode)) {
    return { coordinates, city: city.name, stateCode: city.stateCode }
  }
  const previousPinStateCode = form.coordinates && findStateCode(form.coordinates)
  if (form.stateCode === null || form.stateCode === previousPinStateCode) {
    return { coordinates, stateCode: findStateCode(coordinates) ?? form.stateCode }
  }
  return { coordinates }
}

export function validateForm(form: CustomSiteForm): ValidationResult<CustomSiteFields> {
  return validateFields(customSiteFieldsSchema, {
    ...form,
    latitude: form.coordinates?.latitude,
    longitude: form.coordinates?.longitude,
    yearCompleted: parseYear(form.yearText.trim()),
  })
}

function parseYear(yearText: string): number | null {
  if (yearText === "") {
    return null
  }
  // Number alone would also accept "1.9e3" and "0x780".
  return /^\d+$/.test(yearText) ? Number(yearText) : NaN
}
