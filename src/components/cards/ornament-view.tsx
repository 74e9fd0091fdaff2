import type { ReactElement } from "react"
import { View } from "react-native"
import { G, Path, Svg } from "react-native-svg"

import { STROKE_WIDTH, toPoints } from "@/components/cards/card-units"
import type { Ornament } from "@/components/cards/ornaments/shapes"

interface OrnamentViewProps {
  ornament: Ornament
  strokeColor?: string
}

export function OrnamentView({ ornament, strokeColor }: OrnamentViewProps): ReactElement {
  const { width, height, leftShapes } = ornament
  const paths = leftShapes.map(({ path, fill }) => <Path key={path} d={path} fill={fill} />)

  // Svg truncates a numeric size to whole points, so a parent view carries the exact one.
  return (
    <View style={{ width: toPoints(width), height: toPoints(height) }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G stroke={strokeColor} strokeWidth={STROKE_WIDTH} strokeLinejoin="round">
          {paths}
          <G transform={`translate(${width} 0) scale(-1 1)`}>{paths}</G>
        </G>
      </Svg>
    </View>
  )
}
