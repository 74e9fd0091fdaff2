import { MAX_TRIP_NAME_CHARACTERS, type Trip, type TripEndpoints } from "@/domain/trip"
import { abbreviateEndpointName } from "@/domain/trip-endpoint"

const SEPARATOR = " to "
const MAX_ENDPOINT_CHARACTERS = Math.floor((MAX_TRIP_NAME_CHARACTERS - SEPARATOR.length) / 2)

function getDefaultName({ origin, destination }: TripEndpoints): string {
  const originName = abbreviateEndpointName(origin, MAX_ENDPOINT_CHARACTERS)
  return destination
    ? `${originName}${SEPARATOR}${abbreviateEndpointName(destination, MAX_ENDPOINT_CHARACTERS)}`
    : `${originName} round trip`
}

/** Names a trip after its `endpoints`, unless the user has renamed `savedTrip`. */
export function getTripName(endpoints: TripEndpoints, savedTrip?: Trip): string {
  const isRenamed = savedTrip !== undefined && savedTrip.name !== getDefaultName(savedTrip)
  return isRenamed ? savedTrip.name : getDefaultName(endpoints)
}
