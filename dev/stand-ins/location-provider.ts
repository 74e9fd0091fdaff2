import type { Coordinates } from "@/domain/distance"
import type { LocationPermission, LocationProvider } from "@/services/location-provider"

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: { status: "granted", isApproximate: false },
  denied: { status: "denied" },
  prompt: { status: "undetermined" },
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" })
  return PERMISSIONS[state]
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      reject,
    )
  })
}

export const locationProvider: LocationProvider = {
  getPermission,
  // A browser prompts only as part of a position request.
  requestPermission: () => getCurrentPosition().then(getPermission, getPermission),
  areServicesEnabled: async () => true,
  openServicesSettings: async () => window.alert("A phone would open its location settings."),
  getLastKnownPosition: async () => null,
  getCurrentPosition,
}
