import { getDocumentAsync } from "expo-document-picker"
import { Directory, File } from "expo-file-system"

import type { DocumentPicker } from "@/services/document-picker"

const PICKER_CANCELED_MESSAGE = "cancelled by the user"

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    // Some Android pickers disable JSON files under application/json, and Android's cache copy
    // blocks the main thread.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false })
    const asset = result.assets?.[0]
    return asset ? { uri: asset.uri, name: asset.name, byteLength: asset.size ?? null } : null
  },

  saveToDirectory: async (fileUri) => {
    try {
      await new File(fileUri).copy(await Directory.pickDirectoryAsync())
      return { status: "saved" }
    } catch (error) {
      if (String(error).includes(PICKER_CANCELED_MESSAGE)) {
        return { status: "canceled" }
      }
      throw error
    }
  },
}
