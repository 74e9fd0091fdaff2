import { Image as ExpoImage, type ImageProps as ExpoImageProps } from "expo-image"
import type { ReactElement } from "react"
import { withUniwind } from "uniwind"

const StyledImage = withUniwind(ExpoImage)

export type ImageProps = ExpoImageProps & { className?: string }

/** Every source is a local file, so a disk cache would only keep copies of deleted photos. */
export function Image(props: ImageProps): ReactElement {
  return <StyledImage accessibilityLabel="" cachePolicy="memory" {...props} />
}
