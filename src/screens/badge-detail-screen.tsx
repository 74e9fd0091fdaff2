import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function BadgeDetailScreen(): ReactElement {
  return <Screen title="Badge detail">{null}</Screen>
}
