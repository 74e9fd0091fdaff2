import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { formatTripProgress, getTripFacts } from "@/components/trips/trip-labels"
import { TripProgress } from "@/components/trips/trip-progress"
import { Icon } from "@/components/ui/icon"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import type { Itinerary } from "@/domain/itinerary"
import { joinLabelParts } from "@/lib/accessibility"

const MAX_IMAGE_COUNT = 3

export function TripRow({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const navigation = useNavigation()
  const { trip, stops } = itinerary
  const hasStops = stops.length > 0
  const facts = getTripFacts(itinerary)

  return (
    <Pressable
      role="button"
      aria-label={joinLabelParts(trip.name, ...facts, hasStops && formatTripProgress(itinerary))}
      accessibilityHint="Opens the trip"
      className="gap-1 p-4 active:bg-card"
      onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
    >
      {hasStops && (
        <View className="mb-2 h-32 flex-row gap-0.5 overflow-hidden rounded-xl">
          {stops.slice(0, MAX_IMAGE_COUNT).map(({ site }) => (
            <Image key={site.id} source={getSiteImage(site)} className="flex-1" />
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {trip.name}
          </Text>
          <Text variant="secondary">{facts.join(" · ")}</Text>
        </View>
        <Icon glyph={ChevronRight} color="muted-foreground" />
      </View>
      {itinerary.doneCount > 0 && <TripProgress key={trip.id} itinerary={itinerary} />}
    </Pressable>
  )
}
