import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { joinLabelParts } from "@/lib/accessibility"

interface ValueRowProps {
  icon: IconGlyph
  title: string
  value: string
}

/** The value moves under the title when large text leaves no room beside it. */
export function ValueRow({ icon, title, value }: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabelParts(title, value)}
      className="min-h-12 flex-row items-center gap-3 px-4 py-3"
    >
      <Icon glyph={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <Text variant="secondary" className="shrink">
          {value}
        </Text>
      </View>
    </View>
  )
}
