import { type ReactElement, useState } from "react"
import { fitContainer } from "react-native-zoom-toolkit"

import { PhotoImage } from "@/components/visits/photo-image"
import type { ImageSize } from "@/domain/photo"
import type { VisitPhoto } from "@/domain/visit"

interface ZoomablePhotoProps {
  photo: VisitPhoto
  containerSize: ImageSize
}

/** The gallery limits panning to its child's bounds, so the view must have the photo's shape. */
export function ZoomablePhoto({ photo, containerSize }: ZoomablePhotoProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1)
  return (
    <PhotoImage
      photo={photo}
      contentFit="contain"
      allowDownscaling={false}
      style={fitContainer(aspectRatio, containerSize)}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  )
}
