import type { GeoProjection } from "d3-geo"
import type { ReactElement } from "react"
import { View } from "react-native"
import { G, Rect, Svg } from "react-native-svg"

import { StateOutlines } from "@/components/map/state-outlines"
import { MapText } from "@/components/trips/map-text"
import { projectMiles, type Size } from "@/domain/route-projection"
import { useThemeColor } from "@/lib/theme"

const WATER_OPACITY = 0.2
const BORDER_OPACITY = 0.3
const SCALE_BAR_MILES = [500, 200, 100, 50, 20, 10, 5, 2]
const MAX_SCALE_BAR_WIDTH = 64

interface BaseMapProps extends Size {
  projection: GeoProjection
}

/** The states and a scale bar. It is its own `<Svg>`, so that an overlay redraws without it. */
export function BaseMap({ projection, width, height }: BaseMapProps): ReactElement {
  const waterColor = useThemeColor("usonian")
  const landColor = useThemeColor("card")
  const borderColor = useThemeColor("muted-foreground")
  const scaleBarMiles =
    SCALE_BAR_MILES.find((miles) => projectMiles(projection, miles) <= MAX_SCALE_BAR_WIDTH) ?? 1

  return (
    <>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={waterColor} fillOpacity={WATER_OPACITY} />
        <G strokeOpacity={BORDER_OPACITY}>
          <StateOutlines projection={projection} stroke={borderColor} getFill={() => landColor} />
        </G>
      </Svg>
      <View className="absolute bottom-1.5 left-3 flex-row items-center gap-1.5">
        <View
          className="h-1.5 border-x border-b border-muted-foreground"
          style={{ width: projectMiles(projection, scaleBarMiles) }}
        />
        <MapText className="font-normal text-muted-foreground">{`${scaleBarMiles} mi`}</MapText>
      </View>
    </>
  )
}
