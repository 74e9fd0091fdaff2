import { createStore, type StoreApi } from "zustand/vanilla"

import type { Coordinates } from "@/domain/distance"
import { awaitWithTimeout } from "@/domain/timeout"
import type { LocationPermission, LocationProvider } from "@/services/location-provider"
import type { SettingsStore } from "@/stores/settings-store"

const LOCATION_TIMEOUT_MS = 10_000
const LAST_KNOWN_MAX_AGE_MS = 30 * 60_000

/** "timeout" also stands for a provider error: either way, the remedy is to try again. */
export type LocationFailure = "undetermined" | "denied" | "services-off" | "timeout"

type LocationResult = { status: "found"; position: Coordinates } | { status: LocationFailure }

export interface LocationState {
  permission: LocationPermission
  position: Coordinates | null
  /** Why the latest request ended without a position. */
  failure: LocationFailure | null
  isLocating: boolean
  /** Reads the permission without prompting. */
  refreshPermission: () => Promise<void>
  /** Pass `mayPrompt: true` only in response to a tap. Never rejects. */
  locateUser: (options: { mayPrompt: boolean }) => Promise<LocationResult>
}

export type LocationStore = StoreApi<LocationState>

export function createLocationStore(
  provider: LocationProvider,
  settings: SettingsStore,
): LocationStore {
  return createStore<LocationState>((set) => {
    let pendingRequest: Promise<LocationResult> | null = null

    async function requestPermission(): Promise<LocationPermission> {
      const permission = await provider.requestPermission()
      settings.getState().markLocationAsked()
      return permission
    }

    async function findPosition(mayPrompt: boolean): Promise<LocationResult> {
      const permission = await (mayPrompt ? requestPermission() : provider.getPermission())
      set({ permission })
      // Checked first, because iOS reports the permission as denied while services are off.
      if (!(await provider.areServicesEnabled())) {
        return { status: "services-off" }
      }
      if (permission.status !== "granted") {
        return { status: permission.status }
      }

      const lastKnownPosition = await provider.getLastKnownPosition(LAST_KNOWN_MAX_AGE_MS)
      if (lastKnownPosition) {
        set({ position: lastKnownPosition })
      }
      const freshPosition = provider.getCurrentPosition({ mayPrompt })
      const position = await awaitWithTimeout(freshPosition, LOCATION_TIMEOUT_MS).catch(
        () => lastKnownPosition,
      )
      return position ? { status: "found", position } : { status: "timeout" }
    }

    async function runRequest(mayPrompt: boolean): Promise<LocationResult> {
      set({ isLocating: true, failure: null })
      const result = await findPosition(mayPrompt).catch((): LocationResult => ({
        status: "timeout",
      }))
      pendingRequest = null
      if (result.status === "found") {
        set({ isLocating: false, position: result.position })
      } else {
        set({ isLocating: false, position: null, failure: result.status })
      }
      return result
    }

    return {
      permission: { status: "undetermined" },
      position: null,
      failure: null,
      isLocating: false,
      refreshPermission: async () => set({ permission: await provider.getPermission() }),
      locateUser: ({ mayPrompt }) => {
        // Callers share one request: dismissing the prompt itself triggers a foreground refresh.
        pendingRequest ??= runRequest(mayPrompt)
        return pendingRequest
      },
    }
  })
}
