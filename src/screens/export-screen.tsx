import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function ExportScreen(): ReactElement {
  return <Screen title="Export">{null}</Screen>
}
