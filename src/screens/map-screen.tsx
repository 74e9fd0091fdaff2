import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function MapScreen(): ReactElement {
  return <Screen title="Map">{null}</Screen>
}
