import AsyncStorage from "@react-native-async-storage/async-storage"

import { rejectAddressLookup } from "@/services/address-lookup"
import type { Services } from "@/services/services"
import { DatePicker } from "@dev/stand-ins/date-picker"
import { documentPicker, photoLibrary, photoPicker, sharing } from "@dev/stand-ins/file-transfer"
import { imageEncoder } from "@dev/stand-ins/image-encoder"
import { locationProvider } from "@dev/stand-ins/location-provider"
import { createMemoryFileSystem } from "@dev/stand-ins/memory-file-system"
import { createMemoryStorage } from "@dev/stand-ins/memory-storage"
import { OutlineMap } from "@dev/stand-ins/outline-map"
import { openPersistentDatabase } from "@dev/stand-ins/persistent-database"
import { loadPersistentFileSystem } from "@dev/stand-ins/persistent-file-system"
import { createSqlConnection, openSqlJsDatabase } from "@dev/stand-ins/sql-js"
import { viewCapture } from "@dev/stand-ins/view-capture"

import { version } from "../package.json"

function doNothing(): void {}

export async function createPreviewServices({
  isPersistent,
}: {
  isPersistent: boolean
}): Promise<Services> {
  const fileSystem = isPersistent ? await loadPersistentFileSystem() : createMemoryFileSystem()
  const connection = isPersistent
    ? await openPersistentDatabase()
    : createSqlConnection(await openSqlJsDatabase())

  return {
    appVersion: version,
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
    hideSplashScreen: doNothing,
    // The preview shows what it would hand to the phone, and contacts nothing itself.
    openUrl: async (url) => window.alert(`A phone would open ${url}`),
    openSystemSettings: async () => window.alert("A phone would open the app’s settings."),
    openDatabase: async () => connection,
    keyValueStorage: isPersistent ? AsyncStorage : createMemoryStorage(),
    fileSystem,
    location: locationProvider,
    lookupAddress: rejectAddressLookup,
    photoPicker,
    imageEncoder,
    viewCapture,
    photoLibrary,
    sharing,
    documentPicker,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playError: doNothing },
    DatePicker,
    MapView: OutlineMap,
  }
}
