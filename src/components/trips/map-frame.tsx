import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Size } from "@/domain/route-projection"

interface MapFrameProps {
  /** Read by screen readers in place of the map. */
  label: string
  height: number
  renderMap: (size: Size) => ReactElement
}

/** Reserves a map's space, and draws the map once its width is known. */
export function MapFrame({ label, height, renderMap }: MapFrameProps): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="mx-4 overflow-hidden rounded-xl"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && renderMap({ width, height })}
    </View>
  )
}
