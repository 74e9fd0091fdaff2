/** Resolves to null if nothing matches `query`. Rejects if the service is offline or refuses. */
export type AddressLookup = (query: string) => Promise<{ lat: number; lon: number } | null>

/** The default lookup. The app ships without a geocoding service, so no query leaves the phone. */
export function rejectAddressLookup(): Promise<never> {
  return Promise.reject(new Error("lookupAddress is unavailable: no geocoder is configured"))
}
