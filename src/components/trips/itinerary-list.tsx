import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"

import { EndpointRow } from "@/components/trips/endpoint-row"
import { StopRow } from "@/components/trips/stop-row"
import { LegRow } from "@/components/trips/timeline-row"
import { TripOverview } from "@/components/trips/trip-overview"
import type { Itinerary } from "@/domain/itinerary"
import { getFinalEndpoint } from "@/domain/trip"

export function ItineraryList({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const { trip, stops, finalLegMiles } = itinerary
  return (
    <FlashList
      data={stops}
      renderItem={({ item }) => <StopRow stop={item} />}
      keyExtractor={(stop) => stop.site.id}
      ListHeaderComponent={
        <>
          <TripOverview itinerary={itinerary} />
          <EndpointRow endpoint={trip.origin} position="first" />
        </>
      }
      ListFooterComponent={
        <View className="pb-6">
          <LegRow distanceMiles={finalLegMiles} />
          <EndpointRow endpoint={getFinalEndpoint(trip)} position="last" />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
