import type { ReactElement } from "react"
import { View } from "react-native"

import { formatTripProgress } from "@/components/trips/trip-labels"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import type { Itinerary } from "@/domain/itinerary"

/** `itinerary` must have a stop. */
export function TripProgress({ itinerary }: { itinerary: Itinerary }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          label="Stops done"
          fraction={itinerary.doneCount / itinerary.stops.length}
          color="accent"
        />
      </View>
      <Text variant="secondary">{formatTripProgress(itinerary)}</Text>
    </View>
  )
}
