import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function TripEditorScreen(): ReactElement {
  return <Screen title="Trip editor">{null}</Screen>
}
