import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { DeletedRecordView } from "@/components/app/deleted-record-view"
import { ItineraryList } from "@/components/trips/itinerary-list"
import { TripMenu } from "@/components/trips/trip-menu"
import { ActionBar } from "@/components/ui/action-bar"
import { BackButton } from "@/components/ui/back-button"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { formatItinerary } from "@/domain/itinerary-text"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useItinerary } from "@/hooks/use-trips"
import type { RootScreenProps } from "@/navigation/routes"

export function TripDetailScreen({
  navigation,
  route,
}: RootScreenProps<"TripDetail">): ReactElement {
  const { tripId } = route.params
  const itinerary = useItinerary(tripId)
  const { sharing } = useServices()
  const { runAction } = useAsyncAction()

  function editTrip(): void {
    navigation.navigate("TripEditor", { tripId })
  }

  if (!itinerary) {
    return <DeletedRecordView recordName="trip" />
  }
  const { trip, stops } = itinerary
  return (
    <Screen
      title="Your trip"
      subtitle={trip.name}
      leading={<BackButton />}
      trailing={<TripMenu trip={trip} />}
    >
      {stops.length > 0 ? (
        <>
          <ItineraryList itinerary={itinerary} />
          <ActionBar>
            <Button
              label="Edit"
              icon={Pencil}
              variant="secondary"
              className="grow"
              onPress={editTrip}
            />
            <Button
              label="Share"
              aria-label="Share itinerary"
              icon={Share}
              className="grow"
              onPress={() =>
                runAction("Itinerary not shared", () =>
                  sharing.shareText(formatItinerary(itinerary)),
                )
              }
            />
          </ActionBar>
        </>
      ) : (
        <ScrollView contentContainerClassName="grow pb-12">
          <EmptyState
            drawing="empty-corridor"
            title="No stops left"
            message="The sites on this trip were deleted, but its start and end are still here."
          >
            <Button label="Choose stops" onPress={editTrip} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  )
}
