import AsyncStorage from "@react-native-async-storage/async-storage"
import Constants from "expo-constants"
import { openSettings, openURL } from "expo-linking"
import { hide as hideSplashScreen } from "expo-splash-screen"

import { rejectAddressLookup } from "@/services/address-lookup"
import { createId } from "@/services/native/create-id"
import { DatePicker } from "@/services/native/date-picker"
import { documentPicker } from "@/services/native/document-picker"
import { fileSystem } from "@/services/native/file-system"
import { haptics } from "@/services/native/haptics"
import { imageEncoder } from "@/services/native/image-encoder"
import { locationProvider } from "@/services/native/location-provider"
import { isMapAvailable, MapView } from "@/services/native/map-view"
import { photoLibrary } from "@/services/native/photo-library"
import { photoPicker } from "@/services/native/photo-picker"
import { sharing } from "@/services/native/sharing"
import { openDatabase } from "@/services/native/sql-connection"
import { viewCapture } from "@/services/native/view-capture"
import type { Services } from "@/services/services"

export function createNativeServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    getCurrentTime: () => new Date(),
    createId,
    hideSplashScreen,
    openUrl: openURL,
    openSystemSettings: openSettings,
    openDatabase,
    keyValueStorage: AsyncStorage,
    fileSystem,
    location: locationProvider,
    lookupAddress: rejectAddressLookup,
    photoPicker,
    imageEncoder,
    viewCapture,
    photoLibrary,
    sharing,
    documentPicker,
    haptics,
    DatePicker,
    MapView: isMapAvailable() ? MapView : null,
  }
}
