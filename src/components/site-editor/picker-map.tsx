import LocateFixed from "lucide-react-native/icons/locate-fixed"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"

import { MapControls } from "@/components/map/map-controls"
import { MapFailureBanner } from "@/components/map/map-failure-banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Text } from "@/components/ui/text"
import { formatCoordinates } from "@/domain/coordinate-text"
import type { Coordinates } from "@/domain/distance"
import { createDroppedPin } from "@/domain/map-pin"
import { getPinRegion } from "@/domain/map-region"
import { useLocationRequest } from "@/hooks/use-location-request"
import { useServices } from "@/hooks/use-services"

interface PickerMapProps {
  coordinates: Coordinates | null
  onChange: (coordinates: Coordinates) => void
}

export function PickerMap({ coordinates, onChange }: PickerMapProps): ReactElement {
  const { MapView } = useServices()
  const [targetRegion, setTargetRegion] = useState(() => getPinRegion(coordinates))
  const locationRequest = useLocationRequest((position) => {
    setTargetRegion(getPinRegion(position))
    onChange(position)
  })

  function dropPin(newCoordinates: Coordinates): void {
    locationRequest.resetRequest()
    onChange(newCoordinates)
  }

  const locateButton = (
    <Button
      label="Use my location"
      icon={LocateFixed}
      variant="secondary"
      size="compact"
      className="mx-4 self-center border border-border bg-elevated shadow-md"
      isBusy={locationRequest.isPending}
      onPress={locationRequest.startRequest}
    />
  )

  return (
    <>
      <View className="flex-1 overflow-hidden border-y border-border">
        {MapView ? (
          <>
            <MapView
              targetRegion={targetRegion}
              activePin={coordinates ? createDroppedPin(coordinates) : undefined}
              onMapPress={dropPin}
              onPinDragEnd={dropPin}
            />
            <MapControls>{locateButton}</MapControls>
          </>
        ) : (
          <ScrollView contentContainerClassName="grow">
            <EmptyState
              drawing="map-unavailable"
              title="The map isn’t available"
              message="Search for a city, paste coordinates or use your location."
            >
              {locateButton}
            </EmptyState>
          </ScrollView>
        )}
        <View className="absolute inset-x-0 top-0">
          <MapFailureBanner request={locationRequest} consequence="You can search instead." />
        </View>
      </View>
      <View className="px-4 py-3">
        <Text variant="label" className="text-center">
          {coordinates ? formatCoordinates(coordinates) : "No pin yet"}
        </Text>
        {MapView && (
          <Text variant="secondary" className="text-center">
            {coordinates ? "Tap the map, or hold and drag the pin." : "Tap the map to drop one."}
          </Text>
        )}
      </View>
    </>
  )
}
