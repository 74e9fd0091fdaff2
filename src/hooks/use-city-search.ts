import { useEffect } from "react"
import { useStore } from "zustand"

import { type City, type CityEntry, searchCities } from "@/domain/city-search"
import { useStores } from "@/hooks/use-stores"

/** Loads the gazetteer when the caller mounts, so that no keystroke has to. */
export function useCityPreload(): void {
  const { cities } = useStores()
  useEffect(() => cities.getState().loadCities(), [cities])
}

export function useCityIndex(): CityEntry[] {
  useCityPreload()
  return useStore(useStores().cities, (state) => state.cityIndex)
}

export function useCitySearch(query: string): City[] {
  return searchCities(useCityIndex(), query)
}
