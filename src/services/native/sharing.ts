import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import type { Sharing } from "@/services/sharing"

export const sharing: Sharing = {
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),

  // expo-sharing accepts files only.
  shareText: async (text) => {
    await Share.share({ message: text })
  },
}
