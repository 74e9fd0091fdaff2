import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function VisitCardScreen(): ReactElement {
  return <Screen title="Visit card">{null}</Screen>
}
