import type { ReactElement } from "react"
import { View } from "react-native"

import { STYLES } from "@/catalog/styles"
import { StyleShape } from "@/components/sites/style-shape"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { formatCompletion } from "@/domain/progress"
import type { SiteStyle } from "@/domain/site"
import { useProgress } from "@/hooks/use-progress"

export function StyleOverview({ style }: { style: SiteStyle }): ReactElement {
  const { title, summary, period } = STYLES[style]
  const completion = useProgress().styles[style]

  return (
    <View className="px-4">
      <View className="flex-row items-center gap-1.5">
        <StyleShape style={style} />
        <Text variant="secondary">{period}</Text>
      </View>
      <Text role="heading" variant="display" className="mt-2">
        {title}
      </Text>
      <Text className="text-muted-foreground">{summary}</Text>
      <View className="mt-3 flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar
            label={title}
            fraction={completion.visitedCount / completion.totalCount}
            color={style}
          />
        </View>
        <Text className="text-sm font-medium">{formatCompletion(completion)}</Text>
      </View>
    </View>
  )
}
