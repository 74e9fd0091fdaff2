import { createStore, type StoreApi } from "zustand/vanilla"

import { loadCityIndex } from "@/catalog/cities"
import type { CityEntry } from "@/domain/city-search"

interface CityState {
  /** Empty until `loadCities` is first called. */
  cityIndex: CityEntry[]
  loadCities: () => void
}

export type CityStore = StoreApi<CityState>

export function createCityStore(): CityStore {
  return createStore<CityState>((set, get) => ({
    cityIndex: [],
    loadCities: () => {
      if (get().cityIndex.length === 0) {
        set({ cityIndex: loadCityIndex() })
      }
    },
  }))
}
