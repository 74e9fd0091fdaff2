import { openSettings, sendIntent } from "expo-linking"
import * as Location from "expo-location"
import { Platform } from "react-native"

import type { Coordinates } from "@/domain/distance"
import type { LocationPermission, LocationProvider } from "@/services/location-provider"

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isApproximate =
      response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse"
    return { status: "granted", isApproximate }
  }
  return {
    status: response.status === Location.PermissionStatus.DENIED ? "denied" : "undetermined",
  }
}

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude }
}

async function getPermission(): Promise<LocationPermission> {
  return toPermission(await Location.getForegroundPermissionsAsync())
}

export const locationProvider: LocationProvider = {
  getPermission,

  requestPermission: async () => {
    const permission = await getPermission()
    // After an approximate grant, another request makes Android ask for precise access again.
    if (permission.status === "granted") {
      return permission
    }
    return toPermission(await Location.requestForegroundPermissionsAsync())
  },

  areServicesEnabled: () => Location.hasServicesEnabledAsync(),

  // iOS lets an app open only its own page in Settings.
  openServicesSettings: () =>
    Platform.OS === "android"
      ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : openSettings(),

  getLastKnownPosition: async (maxAgeMs) => {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })
    return location ? toCoordinates(location) : null
  },

  getCurrentPosition: async ({ mayPrompt }) => {
    const location = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    })
    return toCoordinates(location)
  },
}
