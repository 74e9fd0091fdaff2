import type { ReactElement } from "react"
import { Path, Svg } from "react-native-svg"

import {
  getPinDrawing,
  getPinSize,
  PIN_STROKE_WIDTH,
  PIN_VIEW_BOX,
} from "@/components/map/pin-geometry"
import type { PinAppearance } from "@/domain/map-pin"
import { useThemeColor } from "@/lib/theme"

interface PinGraphicProps {
  appearance: PinAppearance
  isActive: boolean
}

export function PinGraphic({ appearance, isActive }: PinGraphicProps): ReactElement {
  const drawing = getPinDrawing(appearance)
  const bodyColor = useThemeColor(drawing.bodyColor)
  const detailColor = useThemeColor(drawing.detailColor)
  return (
    <Svg aria-hidden viewBox={PIN_VIEW_BOX} {...getPinSize(isActive)}>
      <Path
        d={drawing.outlinePath}
        fill={bodyColor}
        stroke={detailColor}
        strokeWidth={PIN_STROKE_WIDTH}
        strokeLinejoin="round"
      />
      <Path d={drawing.symbolPath} fill={detailColor} />
    </Svg>
  )
}
