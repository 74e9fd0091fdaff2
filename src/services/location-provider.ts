import type { Coordinates } from "@/domain/distance"

export type LocationPermission =
  | { status: "granted"; isApproximate: boolean }
  | { status: "denied" }
  | { status: "undetermined" }

export interface LocationProvider {
  /** Never prompts. */
  getPermission: () => Promise<LocationPermission>
  requestPermission: () => Promise<LocationPermission>
  areServicesEnabled: () => Promise<boolean>
  /** Opens the system screen closest to the switch for location services. */
  openServicesSettings: () => Promise<void>
  getLastKnownPosition: (maxAgeMs: number) => Promise<Coordinates | null>
  /** May never settle. `mayPrompt` allows Android to offer turning on network location. */
  getCurrentPosition: (options: { mayPrompt: boolean }) => Promise<Coordinates>
}
