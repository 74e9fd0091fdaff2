import { useEffect } from "react"
import { useStore } from "zustand"

import { type City, searchCities } from "@/domain/city-search"
import { useStores } from "@/hooks/use-stores"

/** Searches the gazetteer, which loads when the first component that calls this mounts. */
export function useCitySearch(query: string): City[] {
  const { cityIndex, loadCities } = useStore(useStores().cities)
  useEffect(() => loadCities(), [loadCities])
  return searchCities(cityIndex, query)
}
