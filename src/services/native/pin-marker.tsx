import type { ReactElement } from "react"
import { Platform, View } from "react-native"
import { type MapMarkerProps, Marker } from "react-native-maps"

import { PIN_IMAGES } from "@/assets/images/pins"
import { getPinImageId, getPinSize } from "@/components/map/pin-geometry"
import { PinGraphic } from "@/components/map/pin-graphic"
import type { Coordinates } from "@/domain/distance"
import type { MapPin } from "@/domain/map-pin"
import { useIsDarkTheme } from "@/lib/theme"

const IMAGES_BY_ID: Record<string, number> = PIN_IMAGES
const TIP_ANCHOR = { x: 0.5, y: 1 }
/** iOS raises the zIndex of the pressed marker by 999, and the active one must cover it. */
const ACTIVE_Z_INDEX = 1000

interface PinMarkerProps {
  pin: MapPin
  /** Must not change while the marker is mounted: a new zIndex reorders the native markers. */
  isActive?: boolean
  onDragEnd?: (coordinates: Coordinates) => void
}

export function PinMarker({ pin, isActive = false, onDragEnd }: PinMarkerProps): ReactElement {
  const isDark = useIsDarkTheme()
  const markerProps: MapMarkerProps = {
    identifier: pin.id,
    coordinate: pin.coordinates,
    accessibilityLabel: pin.label,
    zIndex: isActive ? ACTIVE_Z_INDEX : 0,
    draggable: onDragEnd !== undefined,
    onDragEnd: ({ nativeEvent }) => onDragEnd?.(nativeEvent.coordinate),
  }

  // Android clips or blanks a marker's child view, and iOS draws nothing for `image`.
  if (Platform.OS === "android") {
    const image = IMAGES_BY_ID[getPinImageId(pin.appearance, { isActive, isDark })]
    return <Marker {...markerProps} image={image} anchor={TIP_ANCHOR} tracksViewChanges={false} />
  }
  const size = getPinSize(isActive)
  return (
    <Marker {...markerProps} centerOffset={{ x: 0, y: -size.height / 2 }}>
      <View accessible role="button" aria-label={pin.label} collapsable={false} style={size}>
        <PinGraphic appearance={pin.appearance} isActive={isActive} />
      </View>
    </Marker>
  )
}
