import type { Services } from "@/services/services"
import { seedEdgeCases } from "@dev/scenarios/edge-cases"
import { FAULT_SCENARIOS } from "@dev/scenarios/faults"
import { generateUserData, TENFOLD_SIZE, USUAL_SIZE } from "@dev/scenarios/generated-data"
import { LOCATION_SCENARIOS } from "@dev/scenarios/location"
import { createCompleteCollection, SAMPLE_DATA, SAMPLE_DRAFT } from "@dev/scenarios/sample-data"
import type { Scenario } from "@dev/scenarios/scenario"
import { seedUserData } from "@dev/scenarios/seed-user-data"

const SCENARIOS: Record<string, Scenario> = {
  empty: (services) => services,
  "some-visits": (services) => seedUserData(services, SAMPLE_DATA),
  "all-visited": (services) => seedUserData(services, createCompleteCollection()),
  "60-visits": (services) => seedUserData(services, generateUserData(USUAL_SIZE)),
  "600-visits": (services) => seedUserData(services, generateUserData(TENFOLD_SIZE)),
  "edge-cases": seedEdgeCases,
  draft: (services) => seedUserData(services, SAMPLE_DRAFT),
  ...LOCATION_SCENARIOS,
  ...FAULT_SCENARIOS,
}

/** Applies the scenarios in order, so list data before the faults that would block its seeding. */
export async function applyScenarios(
  baseServices: Services,
  scenarioNames: string[],
): Promise<Services> {
  let services = baseServices
  for (const name of scenarioNames) {
    const scenario = SCENARIOS[name]
    if (!scenario) {
      throw new Error(`scenario=${name} is not one of ${Object.keys(SCENARIOS).join(", ")}`)
    }
    services = await scenario(services)
  }
  return services
}
