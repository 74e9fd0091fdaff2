import { getDocumentAsync } from "expo-document-picker"
import { Directory, File } from "expo-file-system"
import { Platform } from "react-native"

import type { DocumentPicker } from "@/services/document-picker"

const PICKER_CANCELED_MESSAGE = "cancelled by the user"
const NAME_TAKEN_MESSAGE = "Destination already exists"

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    // Some Android pickers disable JSON files under application/json, and Android's cache copy
    // blocks the main thread.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false })
    const asset = result.assets?.[0]
    if (!asset) {
      return null
    }
    // iOS hands over a copy in the app's temporary directory, and Android the user's own file.
    const isTemporaryCopy = Platform.OS === "ios"
    return { uri: asset.uri, name: asset.name, byteLength: asset.size ?? null, isTemporaryCopy }
  },

  saveToDirectory: async (fileUri) => {
    try {
      await new File(fileUri).copy(await Directory.pickDirectoryAsync())
      return { status: "saved" }
    } catch (error) {
      if (String(error).includes(PICKER_CANCELED_MESSAGE)) {
        return { status: "canceled" }
      }
      if (String(error).includes(NAME_TAKEN_MESSAGE)) {
        return { status: "name-taken" }
      }
      throw error
    }
  },
}
