import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>
}
