import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function TripsScreen(): ReactElement {
  return <Screen title="Trips">{null}</Screen>
}
