import { createStore, type StoreApi } from "zustand/vanilla"

import { toggleValue } from "@/domain/collections"
import type { SiteStyle } from "@/domain/site"
import type { StatusFilter } from "@/domain/site-filter"

interface Filters {
  query: string
  /** Shared by the Map and Sites tabs. Empty means every style. */
  selectedStyles: SiteStyle[]
  statusFilter: StatusFilter
}

export interface FilterState extends Filters {
  setQuery: (query: string) => void
  toggleStyle: (style: SiteStyle) => void
  clearStyles: () => void
  setStatusFilter: (statusFilter: StatusFilter) => void
  clearFilters: () => void
}

export type FilterStore = StoreApi<FilterState>

const DEFAULT_FILTERS: Filters = { query: "", selectedStyles: [], statusFilter: "all" }

export function createFilterStore(): FilterStore {
  return createStore<FilterState>((set, get) => ({
    ...DEFAULT_FILTERS,
    setQuery: (query) => set({ query }),
    toggleStyle: (style) => set({ selectedStyles: toggleValue(get().selectedStyles, style) }),
    clearStyles: () => set({ selectedStyles: [] }),
    setStatusFilter: (statusFilter) => set({ statusFilter }),
    clearFilters: () => set(DEFAULT_FILTERS),
  }))
}
