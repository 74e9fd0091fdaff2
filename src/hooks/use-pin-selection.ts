import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { BackHandler, Platform } from "react-native"

import { findById } from "@/domain/collections"
import { findOverlappingSites } from "@/domain/map-pin"
import type { Site } from "@/domain/site"
import { formatCount } from "@/domain/text"
import { useServices } from "@/hooks/use-services"
import { announceMessage } from "@/lib/accessibility"

interface PinSelection {
  /** The pressed site, then those whose pins it overlaps. Empty while nothing is selected. */
  selectedSites: Site[]
  activeIndex: number
  setActiveIndex: (index: number) => void
  selectPin: (siteId: string, degreesPerPoint: number) => void
  clearSelection: () => void
}

/** The selection ends when `sites` changes, so it never holds a filtered or deleted site. */
export function usePinSelection(sites: Site[]): PinSelection {
  const { haptics } = useServices()
  const isFocused = useIsFocused()
  const [selection, setSelection] = useState<{ sites: Site[]; selectedSites: Site[] } | null>(null)
  const [activeIndex, setActiveIndex] = useState(0)
  const hasSelection = selection?.sites === sites

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !hasSelection) {
      return undefined
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelection(null)
      return true
    })
    return () => subscription.remove()
  }, [isFocused, hasSelection])

  function selectPin(siteId: string, degreesPerPoint: number): void {
    const site = findById(sites, siteId)
    if (site) {
      const selectedSites = findOverlappingSites(sites, site, degreesPerPoint)
      haptics.playSelection()
      announceMessage(`${formatCount(selectedSites.length, "site")} here, shown below the map`)
      setSelection({ sites, selectedSites })
      setActiveIndex(0)
    }
  }

  return {
    selectedSites: hasSelection ? selection.selectedSites : [],
    activeIndex,
    setActiveIndex,
    selectPin,
    clearSelection: () => setSelection(null),
  }
}
