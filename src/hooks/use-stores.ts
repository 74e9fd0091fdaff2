import { createContext, use } from "react"
import { useStore } from "zustand"

import type { FilterState } from "@/stores/filter-store"
import type { LocationState } from "@/stores/location-store"
import type { SettingsState } from "@/stores/settings-store"
import type { Stores } from "@/stores/stores"
import type { UserDataState } from "@/stores/user-data/user-data-store"

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = use(StoresContext)
  if (!stores) {
    throw new Error("useStores was called outside StoresContext")
  }
  return stores
}

export function useUserData<Value>(selector: (state: UserDataState) => Value): Value {
  return useStore(useStores().userData, selector)
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector)
}

export function useFilters<Value>(selector: (state: FilterState) => Value): Value {
  return useStore(useStores().filters, selector)
}

export function useLocation<Value>(selector: (state: LocationState) => Value): Value {
  return useStore(useStores().location, selector)
}
