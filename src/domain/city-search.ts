import type { Coordinates } from "@/domain/distance"
import { createSearchText, normalizeText, splitQuery } from "@/domain/search-text"
import { STATE_CODES, STATE_NAMES, type StateCode } from "@/domain/us-states"

const MAX_RESULT_COUNT = 30

export interface City extends Coordinates {
  name: string
  stateCode: StateCode
}

export interface CityEntry {
  city: City
  searchText: string
}

const STATE_SEARCH_TEXTS = new Map(
  STATE_CODES.map((code) => [code, createSearchText(`${STATE_NAMES[code]} ${code}`)]),
)

export function createCityEntry(city: City): CityEntry {
  return { city, searchText: createSearchText(city.name) }
}

/**
 * Returns the first matches in `entries`, exact names first. The query's first word must start a
 * word of the city's name. Each later word may also start the state's name or code.
 */
export function searchCities(entries: CityEntry[], query: string): City[] {
  const [firstPattern, ...laterPatterns] = splitQuery(query).map((word) => ` ${word}`)
  if (firstPattern === undefined) {
    return []
  }

  const cities: City[] = []
  for (const { city, searchText } of entries) {
    if (searchText.includes(firstPattern)) {
      const textWithState = `${searchText}${STATE_SEARCH_TEXTS.get(city.stateCode)}`
      if (laterPatterns.every((pattern) => textWithState.includes(pattern))) {
        cities.push(city)
      }
      if (cities.length === MAX_RESULT_COUNT) {
        break
      }
    }
  }
  return moveNamedCitiesFirst(cities, query)
}

/** "Spring Green" must outrank the larger Green Cove Springs, which has the same words. */
function moveNamedCitiesFirst(cities: City[], query: string): City[] {
  const queryWords = `${normalizeText(query)} `
  const namedCities = cities.filter((city) => queryWords.startsWith(`${normalizeText(city.name)} `))
  return [...new Set([...namedCities, ...cities])]
}
