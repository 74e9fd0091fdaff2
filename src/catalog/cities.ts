import { type CityEntry, createCityEntry } from "@/domain/city-search"
import type { StateCode } from "@/domain/us-states"

type CityRow = [name: string, stateCode: StateCode, latitude: number, longitude: number]

/** Returns every bundled city, most populous first. */
export function loadCityIndex(): CityEntry[] {
  // Metro evaluates a module at its first require, which keeps the gazetteer out of startup.
  const rows: CityRow[] = require("@/assets/data/us-cities.json")
  return rows.map(([name, stateCode, latitude, longitude]) =>
    createCityEntry({ name, stateCode, latitude, longitude }),
  )
}
