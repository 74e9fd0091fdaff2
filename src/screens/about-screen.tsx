import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function AboutScreen(): ReactElement {
  return <Screen title="About">{null}</Screen>
}
