import LocateFixed from "lucide-react-native/icons/locate-fixed"
import type { ReactElement } from "react"

import { LocationFailureBanner } from "@/components/location/location-failure-banner"
import { ListItem } from "@/components/ui/list-item"
import { Spinner } from "@/components/ui/spinner"
import type { TripEndpoint } from "@/domain/trip"
import { createPositionEndpoint } from "@/domain/trip-endpoint"
import { useCityIndex } from "@/hooks/use-city-search"
import { useLocationRequest } from "@/hooks/use-location-request"

interface CurrentLocationItemProps {
  onSelect: (endpoint: TripEndpoint) => void
}

export function CurrentLocationItem({ onSelect }: CurrentLocationItemProps): ReactElement {
  const cityIndex = useCityIndex()
  const { isPending, failure, startRequest, clearFailure } = useLocationRequest((position) =>
    onSelect(createPositionEndpoint(position, cityIndex)),
  )
  return (
    <>
      <ListItem
        icon={LocateFixed}
        title={isPending ? "Finding your location…" : "Current location"}
        aria-busy={isPending}
        disabled={isPending}
        trailing={isPending && <Spinner label="Locating" />}
        onPress={startRequest}
      />
      {failure && (
        <LocationFailureBanner
          failure={failure}
          consequence="You can search for a city instead."
          className="mx-4 border border-border"
          onRetry={startRequest}
          onDismiss={clearFailure}
        />
      )}
    </>
  )
}
