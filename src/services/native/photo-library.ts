import { Asset, requestPermissionsAsync } from "expo-media-library"
import { Platform } from "react-native"

import type { PhotoLibrary } from "@/services/photo-library"

const ANDROID_11_API_LEVEL = 30

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true
  }
  // The arguments are writeOnly and granularPermissions; any granular one throws in Expo Go.
  const { granted } = await requestPermissionsAsync(true, [])
  return granted
}

export const photoLibrary: PhotoLibrary = {
  saveImage: async (fileUri) => {
    if (!(await requestAddPermission())) {
      return { status: "denied" }
    }
    await Asset.create(fileUri)
    return { status: "saved" }
  },
}
