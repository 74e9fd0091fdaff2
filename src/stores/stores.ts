import { prepareDatabase } from "@/db/database"
import { selectUserData } from "@/db/user-data-repository"
import { deleteOrphanedPhotos, deletePickedOriginals } from "@/files/photo-files"
import { deleteTemporaryFiles } from "@/files/temporary-files"
import type { Services } from "@/services/services"
import { type CityStore, createCityStore } from "@/stores/city-store"
import { createFilterStore, type FilterStore } from "@/stores/filter-store"
import { createLocationStore, type LocationStore } from "@/stores/location-store"
import { loadSettingsStore, type SettingsStore } from "@/stores/settings-store"
import { createUserDataStore, type UserDataStore } from "@/stores/user-data/user-data-store"

export interface Stores {
  userData: UserDataStore
  settings: SettingsStore
  filters: FilterStore
  location: LocationStore
  cities: CityStore
}

/** Opens the user's data. If any read fails, this rejects before a file is deleted. */
export async function createStores(services: Services): Promise<Stores> {
  const connection = await services.openDatabase()
  await prepareDatabase(connection)
  const userData = await selectUserData(connection)
  const settings = await loadSettingsStore(services.keyValueStorage)

  deleteOrphanedPhotos(services.fileSystem, userData)
  deletePickedOriginals(services.fileSystem, userData)
  deleteTemporaryFiles(services.fileSystem)

  return {
    userData: createUserDataStore(services, connection, userData),
    settings,
    filters: createFilterStore(),
    location: createLocationStore(services.location, settings),
    cities: createCityStore(),
  }
}
