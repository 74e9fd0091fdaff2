import { createContext, type ReactElement, use, useId, useLayoutEffect } from "react"

import { Image } from "@/components/ui/image"
import type { ImageTracker } from "@/lib/image-tracker"

/** Null where a card is only shown, and never captured. */
export const ImageTrackerContext = createContext<ImageTracker | null>(null)

interface CardImageProps {
  /** A file's URI, or a bundled image. */
  source: string | number
  /** Has iOS decode the image at its displayed size. At full size, 62 illustrations take 217 MB. */
  isThumbnail?: boolean
  onError?: () => void
}

/** An image that fills its parent, and that a capture waits for. */
export function CardImage({ source, isThumbnail, onError }: CardImageProps): ReactElement {
  const tracker = use(ImageTrackerContext)
  const imageId = `${useId()}${source}`

  // A layout effect, so that it runs before a cached image reports its display.
  useLayoutEffect(() => {
    tracker?.setStatus(imageId, "loading")
    return () => tracker?.removeImage(imageId)
  }, [tracker, imageId])

  function handleError(): void {
    tracker?.setStatus(imageId, "failed")
    onError?.()
  }

  // The key keeps a late event for the previous source from being taken for this one.
  return (
    <Image
      key={imageId}
      testID="card-image"
      source={source}
      enforceEarlyResizing={isThumbnail}
      className="absolute inset-0"
      onDisplay={() => tracker?.setStatus(imageId, "displayed")}
      onError={handleError}
    />
  )
}
