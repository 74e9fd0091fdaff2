import * as ImagePicker from "expo-image-picker"

import type { PhotoPicker, PickResult } from "@/services/photo-picker"

// Full quality, because every photo is encoded again when it is stored.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  exif: true,
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
}

function toPickResult(assets: ImagePicker.ImagePickerAsset[] | null): PickResult {
  const photos = assets?.map(({ uri, exif }) => ({ uri, exifDateTime: exif?.DateTimeOriginal }))
  return { status: "picked", photos: photos ?? [] }
}

export const photoPicker: PhotoPicker = {
  pickFromLibrary: async (maxCount) => {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    })
    return toPickResult(assets)
  },

  takePhoto: async () => {
    // On iOS, launchCameraAsync rejects instead of prompting.
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) {
      return { status: "denied" }
    }
    try {
      const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      return toPickResult(assets)
    } catch (error) {
      // Android 9 and older also ask for storage access here, and reject if it is refused.
      if (isPermissionError(error)) {
        return { status: "denied" }
      }
      throw error
    }
  },

  getPendingResult: async () => {
    const result = await ImagePicker.getPendingResultAsync()
    if (result && "code" in result) {
      throw new Error(`The pending pick failed with code=${result.code}: ${result.message}`)
    }
    return toPickResult(result?.assets ?? null)
  },
}
