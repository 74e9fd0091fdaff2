import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function StyleDetailScreen(): ReactElement {
  return <Screen title="Style detail">{null}</Screen>
}
