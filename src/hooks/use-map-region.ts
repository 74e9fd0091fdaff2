import { useIsFocused } from "@react-navigation/native"
import { useState } from "react"

import type { Coordinates } from "@/domain/distance"
import { CONTINENTAL_US_REGION, getNearbyRegion, type MapRegion } from "@/domain/map-region"
import { isWithinUsBounds } from "@/domain/us-bounds"
import { useForegroundListener } from "@/hooks/use-foreground-listener"
import { type LocationRequest, useLocationRequest } from "@/hooks/use-location-request"
import { useLocation, useStores } from "@/hooks/use-stores"
import type { LocationStore } from "@/stores/location-store"

interface MapRegionState {
  targetRegion: MapRegion
  userPosition: Coordinates | null
  locationRequest: LocationRequest
  /** Moves to the known position at once, and then to a fresh one. */
  centerOnUser: () => void
}

/** Finds the user once permission is granted, and drops the position once it is revoked. */
async function syncPosition(locationStore: LocationStore): Promise<void> {
  await locationStore.getState().refreshPermission()
  const { permission, position, locateUser } = locationStore.getState()
  const isGranted = permission.status === "granted"
  if (isGranted !== (position !== null)) {
    await locateUser({ mayPrompt: false })
  }
}

/** Shows the continental US until the user's position is known, and then the nearest `sites`. */
export function useMapRegion(sites: Coordinates[]): MapRegionState {
  const { location: locationStore } = useStores()
  const userPosition = useLocation((state) => state.position)
  const [nearbyRegion, setNearbyRegion] = useState<MapRegion | null>(null)

  function showPosition(position: Coordinates): void {
    setNearbyRegion(getNearbyRegion(position, sites))
  }

  const locationRequest = useLocationRequest(showPosition)
  useForegroundListener(useIsFocused(), () => void syncPosition(locationStore))

  // Only the first position moves the map unasked, and only if it would leave sites in view.
  if (!nearbyRegion && userPosition && isWithinUsBounds(userPosition)) {
    showPosition(userPosition)
  }

  function centerOnUser(): void {
    if (userPosition) {
      showPosition(userPosition)
    }
    locationRequest.startRequest()
  }

  const targetRegion = nearbyRegion ?? CONTINENTAL_US_REGION
  return { targetRegion, userPosition, locationRequest, centerOnUser }
}
