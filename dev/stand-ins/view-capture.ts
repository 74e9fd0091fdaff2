import { captureRef } from "react-native-view-shot"

import type { ViewCapture } from "@/services/view-capture"

export const viewCapture: ViewCapture = {
  captureJpeg: (view, pixelSize) => captureRef(view, { format: "jpg", ...pixelSize }),
}
