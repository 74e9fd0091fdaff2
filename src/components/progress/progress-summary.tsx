import type { ReactElement } from "react"
import { View } from "react-native"

import { VisitedStatesMap } from "@/components/progress/visited-states-map"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/domain/text"
import { useProgress } from "@/hooks/use-progress"

export function ProgressSummary(): ReactElement {
  const { overall, visitedStateCodes } = useProgress()
  const stateCount = visitedStateCodes.size
  const caption =
    stateCount === 0 ? "sites visited" : `sites visited, in ${formatCount(stateCount, "state")}`

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 px-4">
      <View
        accessible
        role="group"
        aria-label={`${overall.visitedCount} of ${overall.totalCount} ${caption}`}
        className="max-w-full"
      >
        <Text variant="display" className="text-6xl leading-tight">
          {overall.visitedCount}
          <Text className="font-serif text-(length:--text-3xl) text-muted-foreground">
            {` / ${overall.totalCount}`}
          </Text>
        </Text>
        <Text variant="secondary" className="-mt-3">
          {caption}
        </Text>
      </View>
      <View className="max-w-40 grow basis-24">
        <VisitedStatesMap stateCodes={visitedStateCodes} />
      </View>
    </View>
  )
}
