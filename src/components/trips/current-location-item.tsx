import LocateFixed from "lucide-react-native/icons/locate-fixed"
import type { ReactElement } from "react"

import { LocationFailureBanner } from "@/components/location/location-failure-banner"
import { ListItem } from "@/components/ui/list-item"
import { Spinner } from "@/components/ui/spinner"
import type { TripEndpoint } from "@/domain/trip"
import { usePositionEndpoint } from "@/hooks/use-position-endpoint"

interface CurrentLocationItemProps {
  onSelect: (endpoint: TripEndpoint) => void
}

export function CurrentLocationItem({ onSelect }: CurrentLocationItemProps): ReactElement {
  const { isLocating, failure, requestPosition, dismissFailure } = usePositionEndpoint(onSelect)
  return (
    <>
      <ListItem
        icon={LocateFixed}
        title={isLocating ? "Finding your location…" : "Current location"}
        aria-busy={isLocating}
        disabled={isLocating}
        trailing={isLocating && <Spinner label="Locating" />}
        onPress={requestPosition}
      />
      {failure && (
        <LocationFailureBanner
          failure={failure}
          consequence="You can search for a city instead."
          className="mx-4 border border-border"
          onRetry={requestPosition}
          onDismiss={dismissFailure}
        />
      )}
    </>
  )
}
