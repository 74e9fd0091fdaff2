import { useIsFocused } from "@react-navigation/native"
import { isRunningInExpoGo } from "expo"
import Constants from "expo-constants"
import { type ReactElement, useState } from "react"
import { Platform, View } from "react-native"

import type { MapRegion } from "@/domain/map-region"
import { useIsDarkTheme } from "@/lib/theme"
import type { MapViewProps } from "@/services/map-view"
import { PlatformMap } from "@/services/native/platform-map"

/** Google Maps crashes if it mounts without an API key. Expo Go brings its own key. */
export function isMapAvailable(): boolean {
  return (
    Platform.OS !== "android" ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  )
}

/** Remounts the native map when Android requires it, and restores the region that it showed. */
export function MapView(props: MapViewProps): ReactElement {
  const { targetRegion } = props
  const isAndroid = Platform.OS === "android"
  const isFocused = useIsFocused()
  const theme = useIsDarkTheme() ? "dark" : "light"
  const [camera, setCamera] = useState({ targetRegion, visibleRegion: targetRegion })

  function storeVisibleRegion(region: MapRegion): void {
    // Android reports a negative span for a region that crosses the antimeridian.
    const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0)
    setCamera({ targetRegion, visibleRegion: { ...region, longitudeDelta } })
  }

  return (
    <View className="flex-1 bg-card">
      {/* Android detaches an unfocused map, which then loses or duplicates markers. */}
      {(isFocused || !isAndroid) && (
        <PlatformMap
          // Android reads the theme only when it creates the map.
          key={isAndroid ? theme : undefined}
          {...props}
          theme={theme}
          visibleRegion={camera.targetRegion === targetRegion ? camera.visibleRegion : targetRegion}
          onVisibleRegionChange={storeVisibleRegion}
        />
      )}
    </View>
  )
}
