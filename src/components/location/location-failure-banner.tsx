import LocateOff from "lucide-react-native/icons/locate-off"
import type { ReactElement } from "react"

import { Banner } from "@/components/ui/banner"
import { useServices } from "@/hooks/use-services"
import type { LocationFailure } from "@/stores/location-store"

const FAILURE_TEXTS: Record<LocationFailure, { cause: string; actionLabel: string }> = {
  undetermined: {
    cause: "Clerestory needs your permission to use your location.",
    actionLabel: "Allow location",
  },
  denied: { cause: "Location access is off for Clerestory.", actionLabel: "Open Settings" },
  "services-off": {
    cause: "Location services are turned off in your phone’s settings.",
    actionLabel: "Open Settings",
  },
  timeout: { cause: "Your phone couldn’t find your location.", actionLabel: "Try again" },
}

interface LocationFailureBannerProps {
  failure: LocationFailure
  /** A sentence on what the screen does instead. */
  consequence: string
  onRetry: () => void
  onDismiss: () => void
  className?: string
}

export function LocationFailureBanner({
  failure,
  consequence,
  onRetry,
  ...bannerProps
}: LocationFailureBannerProps): ReactElement {
  const { openSystemSettings, location } = useServices()
  const { cause, actionLabel } = FAILURE_TEXTS[failure]

  function resolveFailure(): void {
    if (failure === "denied") {
      void openSystemSettings()
    } else if (failure === "services-off") {
      void location.openServicesSettings()
    } else {
      onRetry()
    }
  }

  return (
    <Banner
      icon={LocateOff}
      message={`${cause} ${consequence}`}
      action={{ label: actionLabel, onPress: resolveFailure }}
      {...bannerProps}
    />
  )
}
