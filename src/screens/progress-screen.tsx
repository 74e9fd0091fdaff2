import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function ProgressScreen(): ReactElement {
  return <Screen title="Progress">{null}</Screen>
}
