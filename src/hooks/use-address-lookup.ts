import type { Coordinates } from "@/domain/distance"
import { awaitWithTimeout, TimeoutError } from "@/domain/timeout"
import {
  type CoordinateRequest,
  type CoordinateResponse,
  useCoordinateRequest,
} from "@/hooks/use-coordinate-request"
import { useServices } from "@/hooks/use-services"
import type { AddressLookup } from "@/services/address-lookup"

const LOOKUP_TIMEOUT_MS = 8000

export type LookupFailure = "not-found" | "unavailable" | "timeout"

async function findAddress(
  lookupAddress: AddressLookup,
  query: string,
): Promise<CoordinateResponse<LookupFailure>> {
  try {
    const match = await awaitWithTimeout(lookupAddress(query), LOOKUP_TIMEOUT_MS)
    return match
      ? { status: "found", position: { latitude: match.lat, longitude: match.lon } }
      : { status: "not-found" }
  } catch (error) {
    return { status: error instanceof TimeoutError ? "timeout" : "unavailable" }
  }
}

export function useAddressLookup(
  query: string,
  onFound: (coordinates: Coordinates) => void,
): CoordinateRequest<LookupFailure> {
  const { lookupAddress } = useServices()
  return useCoordinateRequest(() => findAddress(lookupAddress, query), onFound)
}
