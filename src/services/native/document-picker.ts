import { getDocumentAsync } from "expo-document-picker"
import { Directory, File } from "expo-file-system"
import { Platform } from "react-native"

import type { DocumentPicker, SaveResult } from "@/services/document-picker"
import { translateWriteError } from "@/services/native/write-error"

const PICKER_CANCELED_MESSAGE = "cancelled by the user"
const NAME_TAKEN_MESSAGE = "Destination already exists"

/** Resolves to null if the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if (String(error).includes(PICKER_CANCELED_MESSAGE)) {
      return null
    }
    throw error
  }
}

async function copyToDirectory(file: File, directory: Directory): Promise<SaveResult> {
  try {
    await file.copy(directory)
    return { status: "saved" }
  } catch (error) {
    if (String(error).includes(NAME_TAKEN_MESSAGE)) {
      return { status: "name-taken" }
    }
    // Android leaves the partial file, which would pass for a whole one and block a retry.
    const partialFile = directory.list().find((entry) => entry.name === file.name)
    partialFile?.delete()
    throw translateWriteError(error, directory.uri)
  }
}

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
    const directory = await pickDirectory()
    return directory ? copyToDirectory(new File(fileUri), directory) : { status: "canceled" }
  },
}
