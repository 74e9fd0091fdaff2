import { PixelRatio, Platform } from "react-native"
import { captureRef } from "react-native-view-shot"

import type { ViewCapture } from "@/services/view-capture"

export const viewCapture: ViewCapture = {
  captureJpeg: async (view, pixelSize) => {
    // captureRef takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1
    const location = await captureRef(view, {
      format: "jpg",
      // Full quality, because every capture is encoded again.
      quality: 1,
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
    })
    // iOS returns a bare path.
    return location.startsWith("file://") ? location : `file://${location}`
  },
}
