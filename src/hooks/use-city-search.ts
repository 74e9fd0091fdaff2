import { useEffect } from "react"
import { useStore } from "zustand"

import { type City, searchCities } from "@/domain/city-search"
import { useStores } from "@/hooks/use-stores"

/** Loads the gazetteer when the caller mounts, so that no keystroke has to. */
export function useCityPreload(): void {
  const { cities } = useStores()
  useEffect(() => cities.getState().loadCities(), [cities])
}

export function useCitySearch(query: string): City[] {
  useCityPreload()
  const cityIndex = useStore(useStores().cities, (state) => state.cityIndex)
  return searchCities(cityIndex, query)
}
