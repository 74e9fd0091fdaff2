import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function CollectionCardScreen(): ReactElement {
  return <Screen title="Collection card">{null}</Screen>
}
