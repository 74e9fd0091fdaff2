import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import type { Coordinates } from "@/domain/distance"
import { createDroppedPin } from "@/domain/map-pin"
import { getPinRegion } from "@/domain/map-region"
import { useServices } from "@/hooks/use-services"

interface MapThumbnailProps {
  coordinates: Coordinates | null
  onPress: () => void
}

/** A map that receives no touches, so that a drag across it scrolls the form. */
export function MapThumbnail({ coordinates, onPress }: MapThumbnailProps): ReactElement | null {
  const { MapView } = useServices()
  if (!MapView) {
    return null
  }
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      className="border-b border-border active:opacity-80"
      onPress={onPress}
    >
      <View pointerEvents="none" className="h-36">
        <MapView
          targetRegion={getPinRegion(coordinates)}
          activePin={coordinates ? createDroppedPin(coordinates) : undefined}
        />
      </View>
    </Pressable>
  )
}
