import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { type ThemeColor, useThemeColor } from "@/lib/theme"

export type IconGlyph = LucideIcon

interface IconProps {
  glyph: IconGlyph
  color?: ThemeColor
  size?: number
  strokeWidth?: number
  isFilled?: boolean
}

/** A decorative icon. Its control carries the accessibility label. */
export function Icon({
  glyph: Glyph,
  color = "foreground",
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useThemeColor(color)
  return (
    <Glyph
      aria-hidden
      color={colorValue}
      fill={isFilled ? colorValue : "none"}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  )
}
