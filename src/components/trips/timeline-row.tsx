import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { formatDistance } from "@/domain/distance"
import { mergeClasses } from "@/lib/class-names"

interface TimelineRowProps {
  /** Drawn on the line, level with the middle of `children`. */
  marker?: ReactNode
  /** The line starts at the first row's marker and ends at the last row's. */
  position?: "first" | "middle" | "last"
  children: ReactNode
}

export function TimelineRow({
  marker,
  position = "middle",
  children,
}: TimelineRowProps): ReactElement {
  return (
    <View className="flex-row gap-2.5 px-4">
      <View aria-hidden className="w-7 items-center">
        <View className={mergeClasses("w-0.5 flex-1", position !== "first" && "bg-border")} />
        {marker}
        <View className={mergeClasses("w-0.5 flex-1", position !== "last" && "bg-border")} />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  )
}

export function LegRow({ distanceMiles }: { distanceMiles: number }): ReactElement {
  return (
    <TimelineRow>
      <View className="flex-row items-center gap-3 py-2">
        <Text variant="secondary" className="font-medium">
          {formatDistance(distanceMiles)}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </TimelineRow>
  )
}
