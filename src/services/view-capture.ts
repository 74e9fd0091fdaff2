import type { View } from "react-native"

import type { ImageSize } from "@/domain/photo"

export interface ViewCapture {
  /** Draws `view` into a temporary JPEG file of `pixelSize` and returns its URI. */
  captureJpeg: (view: View, pixelSize: ImageSize) => Promise<string>
}
