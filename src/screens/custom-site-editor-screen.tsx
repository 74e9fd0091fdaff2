import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function CustomSiteEditorScreen(): ReactElement {
  return <Screen title="Custom site editor">{null}</Screen>
}
