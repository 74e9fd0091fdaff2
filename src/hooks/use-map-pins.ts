import { useIsFocused } from "@react-navigation/native"
import { useDeferredValue, useState } from "react"

import { STYLES } from "@/catalog/styles"
import type { MapPin } from "@/domain/map-pin"
import type { Site, SiteStyle } from "@/domain/site"
import { matchesStyles } from "@/domain/site-filter"
import { useSites, useVisitedSiteIds } from "@/hooks/use-sites"
import { useFilters } from "@/hooks/use-stores"
import { joinLabelParts } from "@/lib/accessibility"

function createSitePin(site: Site, isVisited: boolean): MapPin {
  const { id, name, style, isCustom, latitude, longitude } = site
  return {
    id,
    label: joinLabelParts(
      name,
      STYLES[style].title,
      isCustom && "added by you",
      isVisited && "visited",
    ),
    coordinates: { latitude, longitude },
    appearance: { style, isCustom, isFilled: isVisited },
  }
}

/** A filter change replaces every marker, so it waits for the chips and for the map to be shown. */
function useMapStyles(): SiteStyle[] {
  const selectedStyles = useFilters((state) => state.selectedStyles)
  const isFocused = useIsFocused()
  const [mapStyles, setMapStyles] = useState(selectedStyles)
  if (isFocused && mapStyles !== selectedStyles) {
    setMapStyles(selectedStyles)
  }
  return useDeferredValue(mapStyles)
}

/** Returns the sites of the selected styles from north to south, so that no tip covers a head. */
export function useMapSites(): Site[] {
  const sites = useSites()
  const selectedStyles = useMapStyles()
  return sites
    .filter((site) => matchesStyles(site, selectedStyles))
    .sort((left, right) => right.latitude - left.latitude)
}

export function useMapPins(sites: Site[]): MapPin[] {
  const visitedSiteIds = useVisitedSiteIds()
  return sites.map((site) => createSitePin(site, visitedSiteIds.has(site.id)))
}
