import type { ReactElement } from "react"

import { LocationFailureBanner } from "@/components/location/location-failure-banner"
import type { LocationRequest } from "@/hooks/use-location-request"

interface MapFailureBannerProps {
  request: LocationRequest
  /** A sentence on what the user can do instead. */
  consequence: string
}

/** Floats over a map to explain why `request` failed. */
export function MapFailureBanner({
  request,
  consequence,
}: MapFailureBannerProps): ReactElement | null {
  if (!request.failure) {
    return null
  }
  return (
    <LocationFailureBanner
      failure={request.failure}
      consequence={consequence}
      className="mx-4 mt-2 border border-border bg-elevated shadow-md"
      onRetry={request.startRequest}
      onDismiss={request.clearFailure}
    />
  )
}
