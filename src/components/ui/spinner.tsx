import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { type ThemeColor, useThemeColor } from "@/lib/theme"

interface SpinnerProps {
  label: string
  color?: ThemeColor
}

export function Spinner({ label, color = "muted-foreground" }: SpinnerProps): ReactElement {
  return <ActivityIndicator accessible accessibilityLabel={label} color={useThemeColor(color)} />
}
