import type { View } from "react-native"

import type { ImageSize } from "@/domain/photo"

export interface ViewCapture {
  /** Draws `view` into a JPEG file of `pixelSize` and returns its URI. The caller owns the file. */
  captureJpeg: (view: View, pixelSize: ImageSize) => Promise<string>
}
