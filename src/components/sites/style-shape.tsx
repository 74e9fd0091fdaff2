import type { ReactElement } from "react"
import { Path, Svg } from "react-native-svg"

import type { SiteStyle } from "@/domain/site"
import { useThemeColor } from "@/lib/theme"

const SHAPE_PATHS: Record<SiteStyle, string> = {
  prairie: "M0.5 0.5h9v9h-9z",
  usonian: "M5 0.5l5 9H0z",
  organic: "M0 5a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z",
}

interface StyleShapeProps {
  style: SiteStyle
  size?: number
  /** For a shape on the primary color. */
  isInverted?: boolean
}

/** A style's square, triangle or circle, so that color is never the only cue. */
export function StyleShape({ style, size = 10, isInverted }: StyleShapeProps): ReactElement {
  // Both are read, because changing the token forces a second, synchronous render.
  const styleColor = useThemeColor(style)
  const invertedColor = useThemeColor("primary-foreground")
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 10 10" style={{ flexShrink: 0 }}>
      <Path d={SHAPE_PATHS[style]} fill={isInverted ? invertedColor : styleColor} />
    </Svg>
  )
}
