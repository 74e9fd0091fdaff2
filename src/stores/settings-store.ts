import { createStore, type StoreApi } from "zustand/vanilla"

import { SITE_SORTS, type SiteSort } from "@/domain/site-index"
import type { KeyValueStorage } from "@/services/key-value-storage"

const LAST_SORT_KEY = "settings.lastSort"
const LOCATION_ASKED_KEY = "settings.locationAsked"

export interface SettingsState {
  lastSort: SiteSort
  /** Whether the app has ever shown the location prompt. It says nothing about the permission. */
  locationAsked: boolean
  setLastSort: (lastSort: SiteSort) => void
  markLocationAsked: () => void
}

export type SettingsStore = StoreApi<SettingsState>

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedSort = await storage.getItem(LAST_SORT_KEY)
  const storedLocationAsked = await storage.getItem(LOCATION_ASKED_KEY)

  function persistSetting(key: string, value: string): void {
    storage.setItem(key, value).catch(() => {
      // The setting still applies until the app exits, and no user content depends on it.
    })
  }

  return createStore<SettingsState>((set) => ({
    lastSort: SITE_SORTS.find((sort) => sort === storedSort) ?? "name",
    locationAsked: storedLocationAsked === "true",
    setLastSort: (lastSort) => {
      set({ lastSort })
      persistSetting(LAST_SORT_KEY, lastSort)
    },
    markLocationAsked: () => {
      set({ locationAsked: true })
      persistSetting(LOCATION_ASKED_KEY, "true")
    },
  }))
}
