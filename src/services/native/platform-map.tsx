import { Fragment, type ReactElement, useEffect, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import NativeMapView, { type MapPressEvent, type MarkerPressEvent } from "react-native-maps"

import type { MapRegion } from "@/domain/map-region"
import type { MapViewProps } from "@/services/map-view"
import { PinMarker } from "@/services/native/pin-marker"

/** iOS follows a marker press with a map press, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 500

interface PlatformMapProps extends MapViewProps {
  theme: "light" | "dark"
  visibleRegion: MapRegion
  onVisibleRegionChange: (region: MapRegion) => void
}

/** One mounted instance of Apple Maps or Google Maps. */
export function PlatformMap({
  targetRegion,
  pins,
  activePin,
  userPosition,
  topInset = 0,
  theme,
  visibleRegion,
  onVisibleRegionChange,
  onPinPress,
  onMapPress,
  onPinDragEnd,
}: PlatformMapProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null)
  const markerPressTimeRef = useRef(-Infinity)
  const [regionsAtMount] = useState({ targetRegion, visibleRegion })
  const [isMapReady, setIsMapReady] = useState(false)
  const [width, setWidth] = useState(0)
  // Android drops camera calls and mishandles padding until the map is both ready and laid out.
  const isReady = isMapReady && width > 0

  useEffect(() => {
    if (isReady && targetRegion !== regionsAtMount.targetRegion) {
      mapRef.current?.animateToRegion(targetRegion)
    }
  }, [isReady, targetRegion, regionsAtMount])

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent): void {
    markerPressTimeRef.current = performance.now()
    onPinPress?.(nativeEvent.id, visibleRegion.longitudeDelta / width)
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    const elapsedMs = performance.now() - markerPressTimeRef.current
    if (nativeEvent.action !== "marker-press" && elapsedMs > DUPLICATE_PRESS_WINDOW_MS) {
      onMapPress?.(nativeEvent.coordinate)
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={regionsAtMount.visibleRegion}
      mapPadding={isReady ? { top: topInset, right: 0, bottom: 0, left: 0 } : undefined}
      userInterfaceStyle={theme}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={onVisibleRegionChange}
      onMarkerPress={handleMarkerPress}
      onPress={handleMapPress}
      // Android reports a press on a landmark's label only here.
      onPoiClick={({ nativeEvent }) => onMapPress?.(nativeEvent.coordinate)}
    >
      {/* A marker inserted mid-list corrupts the native list, so a new set replaces every marker. */}
      <Fragment key={pins?.map((pin) => pin.id).join()}>
        {pins?.map((pin) => (
          <PinMarker key={pin.id} pin={pin} />
        ))}
        {activePin && (
          <PinMarker key={activePin.id} pin={activePin} isActive onDragEnd={onPinDragEnd} />
        )}
      </Fragment>
    </NativeMapView>
  )
}
