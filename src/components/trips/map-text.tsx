import type { ReactElement } from "react"

import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"

/** Marker layout depends on this size. The list below each map repeats its text, and scales. */
const FONT_STYLE = { fontSize: 12, lineHeight: 16 }

interface MapTextProps {
  className?: string
  children: string
}

export function MapText({ className, children }: MapTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={mergeClasses("text-center font-semibold", className)}
      style={FONT_STYLE}
    >
      {children}
    </Text>
  )
}
