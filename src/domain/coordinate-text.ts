import type { Coordinates } from "@/domain/distance"
import { isWithinUsBounds } from "@/domain/us-bounds"

export type CoordinateError =
  | "incomplete"
  | "malformed"
  | "link-without-coordinates"
  | "swapped"
  | "missing-minus"
  | "outside-us"

export type ParsedCoordinates =
  | { status: "valid"; coordinates: Coordinates }
  | { status: "invalid"; error: CoordinateError; suggestion?: Coordinates }

const DISPLAY_DECIMALS = 5

const LINK = /https?:\/\/|\b(?:geo|maps):|\b(?:google\.com|goo\.gl|maps\.apple)\b/i
const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`
/** In order of preference: a link can hold both a place and the center of the view around it. */
const LINK_PATTERNS = [
  new RegExp(`!8m2!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${DECIMAL},${DECIMAL}`),
  new RegExp(`(?:/place/|/search/|geo:|[?&]ll=)${DECIMAL},${DECIMAL}`),
  new RegExp(`(?:@|[?&]center=)${DECIMAL},${DECIMAL}`),
]

const MINUS_SIGN = /[-−‐‑‒–—]\s*/g
const AXIS_LABEL = /\b(?:LATITUDE|LONGITUDE|LAT|LONG?|LNG)\b/g
const HEMISPHERE_NAME = /\b(?:NORTH|SOUTH|EAST|WEST)\b/g
const DECIMAL_COMMA = /(\d+),(\d+)/g
const NON_HEMISPHERE_LETTER = /(?![NSEW])[A-Z]/
const NUMBER = /-?\d+(?:\.\d+)*/g
const VALID_HEMISPHERES = /^(?:[NS]?[EW]?|[EW][NS])$/

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a Google or Apple Maps link.
 * Returns null for any other kind of text, such as a city or a street address.
 */
export function parseCoordinates(text: string): ParsedCoordinates | null {
  return LINK.test(text) ? parseLink(text) : parseAngles(normalizeAngles(text))
}

/** "41.78981° N, 87.59597° W" */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${formatAngle(latitude, "N", "S")}, ${formatAngle(longitude, "E", "W")}`
}

function formatAngle(degrees: number, positiveSuffix: string, negativeSuffix: string): string {
  const suffix = degrees < 0 ? negativeSuffix : positiveSuffix
  return `${Math.abs(degrees).toFixed(DISPLAY_DECIMALS)}°\u00a0${suffix}`
}

function parseLink(link: string): ParsedCoordinates {
  const decodedLink = link.replace(/%2C/gi, ",").replace(/%20|[+\s]/g, "")
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean)
  return match
    ? checkBounds({ latitude: Number(match[1]), longitude: Number(match[2]) })
    : { status: "invalid", error: "link-without-coordinates" }
}

function normalizeAngles(text: string): string {
  const hasDecimalCommas = !text.includes(".") && text.match(DECIMAL_COMMA)?.length === 2
  return (hasDecimalCommas ? text.replace(DECIMAL_COMMA, "$1.$2") : text)
    .toUpperCase()
    .replace(MINUS_SIGN, "-")
    .replace(AXIS_LABEL, "")
    .replace(HEMISPHERE_NAME, (name) => name.charAt(0))
}

function parseAngles(text: string): ParsedCoordinates | null {
  const numbers = text.match(NUMBER)?.map(Number)
  if (!numbers || NON_HEMISPHERE_LETTER.test(text)) {
    return null
  }
  if (numbers.length === 1) {
    // A single integer is a house number or a ZIP code.
    return Number.isInteger(numbers[0]) ? null : { status: "invalid", error: "incomplete" }
  }

  const hemispheres = text.replace(/[^NSEW]/g, "")
  const partCount = numbers.length / 2
  const first = convertToDegrees(numbers.slice(0, partCount))
  const second = convertToDegrees(numbers.slice(partCount))
  const isWellFormed = Number.isInteger(partCount) && VALID_HEMISPHERES.test(hemispheres)
  if (!isWellFormed || first === null || second === null) {
    return { status: "invalid", error: "malformed" }
  }

  const [latitude, longitude] = /[EW][NS]/.test(hemispheres) ? [second, first] : [first, second]
  return checkBounds({
    latitude: hemispheres.includes("S") ? -Math.abs(latitude) : latitude,
    longitude: hemispheres.includes("W") ? -Math.abs(longitude) : longitude,
  })
}

/** `parts` is degrees, then optionally minutes and seconds. Only the last may have a fraction. */
function convertToDegrees(parts: number[]): number | null {
  const [degrees = NaN, minutes = 0, seconds = 0] = parts
  const isValid =
    parts.length <= 3 &&
    Math.abs(degrees) <= 180 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    [minutes, seconds].every((part) => part >= 0 && part < 60)
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600
  return isValid ? Math.sign(degrees) * magnitude : null
}

function checkBounds(coordinates: Coordinates): ParsedCoordinates {
  if (isWithinUsBounds(coordinates)) {
    return { status: "valid", coordinates }
  }
  const { latitude, longitude } = coordinates
  const negated = { latitude, longitude: -Math.abs(longitude) }
  if (isWithinUsBounds(negated)) {
    return { status: "invalid", error: "missing-minus", suggestion: negated }
  }
  const swapped = { latitude: Math.abs(longitude), longitude: -Math.abs(latitude) }
  if (isWithinUsBounds(swapped)) {
    return { status: "invalid", error: "swapped", suggestion: swapped }
  }
  return { status: "invalid", error: "outside-us" }
}
