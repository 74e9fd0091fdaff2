import { TimeoutError } from "@/domain/timeout"

export const KNOWN_ADDRESS = "255 Bedford St SE"
export const KNOWN_ADDRESS_MATCH = { lat: 44.9604, lon: -93.2086 }
export const TIMEOUT_ADDRESS = "1 Timeout Rd"

export async function lookupAddress(query: string) {
  if (query === TIMEOUT_ADDRESS) {
    throw new TimeoutError(`query=${query} timed out`)
  }
  return query === KNOWN_ADDRESS ? KNOWN_ADDRESS_MATCH : null
}
