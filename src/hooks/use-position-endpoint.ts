import { useEffect, useRef, useState } from "react"

import type { TripEndpoint } from "@/domain/trip"
import { createPositionEndpoint } from "@/domain/trip-endpoint"
import { useLocation, useStores } from "@/hooks/use-stores"
import type { LocationFailure } from "@/stores/location-store"

interface PositionEndpointRequest {
  isLocating: boolean
  failure: LocationFailure | null
  requestPosition: () => void
  dismissFailure: () => void
}

/** Turns the user's position into an endpoint. One that arrives after unmounting is ignored. */
export function usePositionEndpoint(
  onFound: (endpoint: TripEndpoint) => void,
): PositionEndpointRequest {
  const { cities } = useStores()
  const locateUser = useLocation((state) => state.locateUser)
  const [isLocating, setIsLocating] = useState(false)
  const [failure, setFailure] = useState<LocationFailure | null>(null)
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  async function requestPosition(): Promise<void> {
    setFailure(null)
    setIsLocating(true)
    const result = await locateUser({ mayPrompt: true })
    setIsLocating(false)
    if (result.status !== "found") {
      setFailure(result.status)
    } else if (isMountedRef.current) {
      cities.getState().loadCities()
      onFound(createPositionEndpoint(result.position, cities.getState().cityIndex))
    }
  }

  return {
    isLocating,
    failure,
    requestPosition: () => void requestPosition(),
    dismissFailure: () => setFailure(null),
  }
}
