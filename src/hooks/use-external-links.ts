import { Platform } from "react-native"

import { getDirectionsUrl } from "@/domain/directions"
import type { Site } from "@/domain/site"
import { useServices } from "@/hooks/use-services"
import { useToasts } from "@/hooks/use-toasts"

interface ExternalLinks {
  openDirections: (site: Site) => void
  openWebsite: (url: string) => void
}

export function useExternalLinks(): ExternalLinks {
  const { openUrl } = useServices()
  const { showError } = useToasts()

  return {
    openDirections: (site) => {
      openUrl(getDirectionsUrl(site, Platform.OS)).catch(() =>
        showError("Couldn’t open directions", "Check that a maps app is installed."),
      )
    },
    openWebsite: (url) => {
      openUrl(url).catch(() => showError("Couldn’t open the website", `Its address is ${url}`))
    },
  }
}
