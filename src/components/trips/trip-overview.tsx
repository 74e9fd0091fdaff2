import type { ReactElement } from "react"
import { View } from "react-native"

import { MapFrame } from "@/components/trips/map-frame"
import { RouteMap } from "@/components/trips/route-map"
import { getTripFacts } from "@/components/trips/trip-labels"
import { TripProgress } from "@/components/trips/trip-progress"
import { Text } from "@/components/ui/text"
import type { Itinerary } from "@/domain/itinerary"
import { STRAIGHT_LINE_NOTE } from "@/domain/itinerary-text"

const MAP_HEIGHT = 240

export function TripOverview({ itinerary }: { itinerary: Itinerary }): ReactElement {
  return (
    <View className="gap-4 pt-2 pb-4">
      <MapFrame
        label="Map of the route listed below"
        height={MAP_HEIGHT}
        renderMap={(size) => <RouteMap {...size} itinerary={itinerary} />}
      />
      <View className="px-4">
        <Text role="heading" variant="display" className="text-3xl">
          {itinerary.trip.name}
        </Text>
        <Text variant="label">{getTripFacts(itinerary).join(" · ")}</Text>
        <Text variant="secondary" className="mb-3">
          {STRAIGHT_LINE_NOTE}
        </Text>
        <TripProgress itinerary={itinerary} />
      </View>
    </View>
  )
}
