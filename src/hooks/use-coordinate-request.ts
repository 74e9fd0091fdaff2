import { useEffect, useRef, useState } from "react"

import type { Coordinates } from "@/domain/distance"

export type CoordinateResponse<Failure> =
  | { status: "found"; position: Coordinates }
  | { status: Failure }

export interface CoordinateRequest<Failure> {
  isPending: boolean
  failure: Failure | null
  startRequest: () => void
  clearFailure: () => void
  /** Clears the failure, and ignores the response to a pending request. */
  resetRequest: () => void
}

/**
 * Tracks a slow search for coordinates. A response is ignored after a newer request, a reset or an
 * unmount. `findCoordinates` must not reject.
 */
export function useCoordinateRequest<Failure>(
  findCoordinates: () => Promise<CoordinateResponse<Failure>>,
  onFound: (coordinates: Coordinates) => void,
): CoordinateRequest<Failure> {
  const [isPending, setIsPending] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function resetRequest(): void {
    controllerRef.current?.abort()
    setIsPending(false)
    setFailure(null)
  }

  async function runRequest(): Promise<void> {
    resetRequest()
    const controller = new AbortController()
    controllerRef.current = controller
    setIsPending(true)
    const result = await findCoordinates()
    if (controller.signal.aborted) {
      return
    }
    setIsPending(false)
    if ("position" in result) {
      onFound(result.position)
    } else {
      setFailure(result.status)
    }
  }

  return {
    isPending,
    failure,
    startRequest: () => void runRequest(),
    clearFailure: () => setFailure(null),
    resetRequest,
  }
}
