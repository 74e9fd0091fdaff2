import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function LearnScreen(): ReactElement {
  return <Screen title="Learn">{null}</Screen>
}
