import type { City, CityEntry } from "@/domain/city-search"
import { type Coordinates, getDistanceMiles } from "@/domain/distance"
import { getShortName, type Site } from "@/domain/site"
import { isWithinLength, takeCharacters } from "@/domain/text"
import type { TripEndpoint } from "@/domain/trip"

const CITY_SEARCH_RADII_MILES = [10, 30, 100]
/** About half a mile, so that neither a backup nor an itinerary's distances identify a home. */
const POSITION_DECIMALS = 2
const CITY_ENDPOINT_PATTERN = /^(?:Near )?(.+), [A-Z]{2}$/

export function createCityEndpoint({ name, stateCode, latitude, longitude }: City): TripEndpoint {
  return { name: `${name}, ${stateCode}`, latitude, longitude }
}

export function createSiteEndpoint(site: Site): TripEndpoint {
  return { name: getShortName(site), latitude: site.latitude, longitude: site.longitude }
}

/** Names the user's position after a nearby city, which stays true after the user has moved. */
export function createPositionEndpoint(
  position: Coordinates,
  cityIndex: CityEntry[],
): TripEndpoint {
  const city = findNearbyCity(position, cityIndex)
  return {
    name: city ? `Near ${createCityEndpoint(city).name}` : "Saved location",
    latitude: Number(position.latitude.toFixed(POSITION_DECIMALS)),
    longitude: Number(position.longitude.toFixed(POSITION_DECIMALS)),
  }
}

/** Prefers the most populous city to the nearest, which is often one of its neighborhoods. */
function findNearbyCity(position: Coordinates, cityIndex: CityEntry[]): City | undefined {
  for (const radiusMiles of CITY_SEARCH_RADII_MILES) {
    const entry = cityIndex.find(({ city }) => getDistanceMiles(position, city) <= radiusMiles)
    if (entry) {
      return entry.city
    }
  }
  return undefined
}

/** Shortens "Chicago, IL" and "Near Chicago, IL" to "Chicago", and truncates a long name. */
export function abbreviateEndpointName({ name }: TripEndpoint, maxCharacters: number): string {
  const shortName = name.replace(CITY_ENDPOINT_PATTERN, "$1")
  return isWithinLength(shortName, maxCharacters)
    ? shortName
    : `${takeCharacters(shortName, maxCharacters - 1).trimEnd()}…`
}
