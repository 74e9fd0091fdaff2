import type { ReactElement } from "react"

import { MapUnavailable } from "@/components/map/map-unavailable"
import { SiteMap } from "@/components/map/site-map"
import { useServices } from "@/hooks/use-services"

export function MapScreen(): ReactElement {
  const { MapView } = useServices()
  return MapView ? <SiteMap MapView={MapView} /> : <MapUnavailable />
}
