import { FlashList } from "@shopify/flash-list"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { TripRow } from "@/components/trips/trip-row"
import { BackButton } from "@/components/ui/back-button"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { Separator } from "@/components/ui/separator"
import { useItineraries } from "@/hooks/use-trips"
import type { RootScreenProps } from "@/navigation/routes"

/** Lets the last row scroll clear of the floating button. */
const LIST_BOTTOM_PADDING = 80

export function TripsScreen({ navigation }: RootScreenProps<"Trips">): ReactElement {
  const insets = useSafeAreaInsets()
  const itineraries = useItineraries()

  function startTrip(): void {
    navigation.navigate("TripEditor", {})
  }

  return (
    <Screen title="Trips" leading={<BackButton />}>
      {itineraries.length > 0 ? (
        <>
          <FlashList
            data={itineraries}
            renderItem={({ item }) => <TripRow itinerary={item} />}
            keyExtractor={(itinerary) => itinerary.trip.id}
            ItemSeparatorComponent={Separator}
            contentContainerStyle={{ paddingBottom: insets.bottom + LIST_BOTTOM_PADDING }}
            // By default FlashList follows the top row, which would hide a new trip above it.
            maintainVisibleContentPosition={{ disabled: true }}
          />
          <View className="absolute right-4 bottom-4" style={{ marginBottom: insets.bottom }}>
            <IconButton label="New trip" icon={Plus} variant="floating" onPress={startTrip} />
          </View>
        </>
      ) : (
        <ScrollView contentContainerClassName="grow pb-12">
          <EmptyState
            drawing="no-trips"
            title="No trips yet"
            message="Say where you’re driving and see which sites are on the way. No signal needed."
          >
            <Button label="New trip" icon={Plus} onPress={startTrip} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  )
}
