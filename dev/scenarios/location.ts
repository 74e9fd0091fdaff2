import type { LocationPermission, LocationProvider } from "@/services/location-provider"
import type { Scenario } from "@dev/scenarios/scenario"

const CHICAGO_LOOP = { latitude: 41.8818, longitude: -87.6232 }
const GRANTED: LocationPermission = { status: "granted", isApproximate: false }

function createLocationScenario(
  permission: LocationPermission,
  overrides?: Partial<LocationProvider>,
): Scenario {
  return (services) => ({
    ...services,
    location: {
      ...services.location,
      getPermission: async () => permission,
      requestPermission: async () => permission,
      getCurrentPosition: async () => CHICAGO_LOOP,
      ...overrides,
    },
  })
}

export const LOCATION_SCENARIOS: Record<string, Scenario> = {
  "in-chicago": createLocationScenario(GRANTED),
  "location-approximate": createLocationScenario({ status: "granted", isApproximate: true }),
  "location-denied": createLocationScenario({ status: "denied" }),
  "location-off": createLocationScenario(GRANTED, { areServicesEnabled: async () => false }),
  "location-timeout": createLocationScenario(GRANTED, {
    getCurrentPosition: () => new Promise(() => undefined),
  }),
}
