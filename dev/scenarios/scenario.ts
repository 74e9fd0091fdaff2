import type { Services } from "@/services/services"

/** Seeds data through `services`, or returns them with one replaced. */
export type Scenario = (services: Services) => Services | Promise<Services>
