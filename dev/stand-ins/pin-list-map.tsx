import type { ReactElement } from "react"
import { Text, View } from "react-native"

import type { MapViewProps } from "@/services/map-view"

const MAP_WIDTH_POINTS = 390

/** The tests' map: a plain list of pins. Its root carries the other props, for tests to use. */
export function PinListMap({ pins, onPinPress, ...otherProps }: MapViewProps): ReactElement {
  const degreesPerPoint = otherProps.targetRegion.longitudeDelta / MAP_WIDTH_POINTS
  return (
    <View testID="map" {...otherProps}>
      {pins?.map((pin) => (
        <Text key={pin.id} testID="map-pin" onPress={() => onPinPress?.(pin.id, degreesPerPoint)}>
          {pin.label}
        </Text>
      ))}
    </View>
  )
}
