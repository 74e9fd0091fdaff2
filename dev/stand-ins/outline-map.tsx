import { useIsFocused } from "@react-navigation/native"
import type { GeoProjection } from "d3-geo"
import { type CSSProperties, type MouseEvent, type ReactElement, useState } from "react"
import { View } from "react-native"

import { PinGraphic } from "@/components/map/pin-graphic"
import type { Coordinates } from "@/domain/distance"
import type { MapPin } from "@/domain/map-pin"
import type { MapViewProps } from "@/services/map-view"
import { BaseMap } from "@dev/stand-ins/base-map"
import { getEventPoint, projectCoordinates, useMapCamera } from "@dev/stand-ins/use-map-camera"

function getPosition(projection: GeoProjection, coordinates: Coordinates): CSSProperties {
  const { x, y } = projectCoordinates(projection, coordinates)
  return { position: "absolute", left: x, top: y }
}

interface MarkerProps {
  pin: MapPin
  projection: GeoProjection
  isActive?: boolean
  onPress: MapViewProps["onPinPress"]
}

function Marker({ pin, projection, isActive = false, onPress }: MarkerProps): ReactElement {
  function handleClick(event: MouseEvent): void {
    event.stopPropagation()
    onPress?.(pin.id, 180 / Math.PI / projection.scale())
  }

  // The z-index lifts each graphic above the transparent margins of its neighbors' buttons.
  return (
    <button
      aria-label={pin.label}
      aria-current={isActive}
      disabled={!onPress}
      className="-mt-12 -ml-6 flex size-12 cursor-pointer items-end justify-center disabled:pointer-events-none"
      style={getPosition(projection, pin.coordinates)}
      onClick={handleClick}
    >
      <span style={{ zIndex: isActive ? 2 : 1 }}>
        <PinGraphic appearance={pin.appearance} isActive={isActive} />
      </span>
    </button>
  )
}

/** The preview's map: the real pins over the bundled state outlines. Pins are not draggable. */
export function OutlineMap({
  targetRegion,
  pins,
  activePin,
  userPosition,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  const isFocused = useIsFocused()
  const [size, setSize] = useState({ width: 0, height: 0 })
  const { projection, gestureHandlers } = useMapCamera(targetRegion, size)

  function handleClick(event: MouseEvent): void {
    const [longitude, latitude] = projection.invert?.(getEventPoint(event)) ?? [0, 0]
    onMapPress?.({ latitude, longitude })
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {isFocused && size.height > 0 && (
        <div
          data-testid="map"
          className="absolute inset-0 cursor-grab touch-none overflow-clip select-none"
          onClick={handleClick}
          {...gestureHandlers}
        >
          <BaseMap projection={projection} size={size} pins={pins} />
          {userPosition && (
            <div
              role="img"
              aria-label="Your location"
              className="pointer-events-none z-2 size-5 -translate-1/2 rounded-full border-3 border-white bg-blue-500 ring-8 ring-blue-500/20"
              style={getPosition(projection, userPosition)}
            />
          )}
          {pins?.map((pin) => (
            <Marker key={pin.id} pin={pin} projection={projection} onPress={onPinPress} />
          ))}
          {activePin && (
            <Marker pin={activePin} projection={projection} isActive onPress={onPinPress} />
          )}
        </div>
      )}
    </View>
  )
}
