import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function TripDetailScreen(): ReactElement {
  return <Screen title="Trip detail">{null}</Screen>
}
