import type { Coordinates } from "@/domain/distance"
import { type CoordinateRequest, useCoordinateRequest } from "@/hooks/use-coordinate-request"
import { useForegroundListener } from "@/hooks/use-foreground-listener"
import { useLocation } from "@/hooks/use-stores"
import type { LocationFailure } from "@/stores/location-store"

export type LocationRequest = CoordinateRequest<LocationFailure>

/** Locates the user in response to a tap, and asks for permission if necessary. */
export function useLocationRequest(onFound: (position: Coordinates) => void): LocationRequest {
  const locateUser = useLocation((state) => state.locateUser)
  const request = useCoordinateRequest<LocationFailure>(
    () => locateUser({ mayPrompt: true }),
    onFound,
  )

  // The user may have removed the failure's cause in the system settings.
  async function recheckFailure(): Promise<void> {
    if (request.failure && (await locateUser({ mayPrompt: false })).status === "found") {
      request.clearFailure()
    }
  }
  useForegroundListener(true, () => void recheckFailure())

  return request
}
